import { endpoints, type Invite } from '@pgc/shared';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, confirmThen, Sheet, Text, toast, toastError } from '../../components';
import { copyText } from '../../native/clipboard';
import { shareText } from '../../native/share';
import { useEndpointMutation } from '../../store';
import { makeStyles, ThemeProvider, useTheme } from '../../theme';
import { inviteMessage, inviteTerms, readableCode } from './invite-wording';

function copy(text: string) {
  copyText(text).then(() => toast('Copied'), toastError);
}

async function share(invite: Invite) {
  const outcome = await shareText(inviteMessage(invite));
  if (outcome.status === 'copied') toast('Invite copied. Paste it into a message.');
  if (outcome.status === 'failed') toastError(outcome.message);
}

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const styles = useStyles();
  const revokeInvite = useEndpointMutation(endpoints.revokeInvite);

  function revoke() {
    onClose();
    confirmThen(
      {
        title: `Revoke ${readableCode(invite)}?`,
        message: 'The code and its link stop working. People who already joined stay.',
        action: 'Revoke',
      },
      () => revokeInvite.run({ params: { id: invite.id } }),
    );
  }

  return (
    <Sheet title="Pass it on" onClose={onClose}>
      <ThemeProvider scheme="plum">
        <Ticket invite={invite} />
      </ThemeProvider>
      <Button label="Share invite" icon="share" onPress={() => void share(invite)} />
      <View style={styles.pair}>
        <Button
          label="Copy code"
          variant="outline"
          style={styles.half}
          onPress={() => copy(invite.code)}
        />
        <Button
          label="Copy link"
          variant="outline"
          style={styles.half}
          onPress={() => copy(invite.link)}
        />
      </View>
      <Button label="Revoke code" variant="bare" onPress={revoke} />
    </Sheet>
  );
}

function Ticket({ invite }: { invite: Invite }) {
  const styles = useStyles();
  const { colors, size, space } = useTheme();
  return (
    <View style={styles.ticket}>
      <Text variant="strong" color="accentText" align="center" numberOfLines={1}>
        {invite.group.name}
      </Text>
      <View role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode
          value={invite.link}
          size={size.qrCode}
          quietZone={space.xxl}
          color={colors.page}
          backgroundColor={colors.paper}
        />
      </View>
      <Text variant="code" align="center" selectable>
        {readableCode(invite)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {inviteTerms(invite)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  ticket: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.lg,
    backgroundColor: colors.raised,
  },
  qrCode: { alignSelf: 'center' },
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
}));
