import { View } from 'react-native';
import { Button, Text, toastError } from '../../../components';
import { culpritOf } from '../../../outbox/entry';
import { useAccount, useCanSendNow, type OutboxEntry } from '../../../store';
import { makeStyles } from '../../../theme';
import { askToDiscard } from './unsent-choices';

/** Under a bubble: why it failed and what to do, or a way past a slow upload. */
export function UnsentActions({ entry }: { entry: OutboxEntry }) {
  const styles = useStyles();
  const account = useAccount();
  const { outbox } = account;
  const canSendNow = useCanSendNow(entry);

  if (canSendNow) {
    const sendNow = () => void outbox.sendNow(entry.client_id).catch(toastError);
    return <Button label="Send now" variant="bare" compact onPress={sendNow} style={styles.end} />;
  }
  if (entry.state !== 'failed') return null;
  const retry = () => void outbox.retry(entry.client_id).catch(toastError);
  const sendWithout = (fileId: string) =>
    void outbox.cancelFile(entry.client_id, fileId).catch(toastError);
  const culprit = culpritOf(entry);
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right" style={styles.reason}>
        {entry.error}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="bare"
          compact
          onPress={() => askToDiscard(account, entry)}
        />
        <Button label="Retry" icon="retry" variant="bare" compact onPress={retry} />
        {culprit && (
          <Button
            label="Send the rest"
            variant="bare"
            compact
            onPress={() => sendWithout(culprit.id)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  end: { alignSelf: 'flex-end' },
  reason: { paddingTop: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
