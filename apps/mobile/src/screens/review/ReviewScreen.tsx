import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Button, IconButton, MessageBar, Screen, Text, toastError } from '../../components';
import type { Size } from '../../components/media/grid-layout';
import { onDismissKey } from '../../native/overlay';
import type { ScreenProps } from '../../navigation/params';
import { parseDraftId } from '../../outbox/draft';
import { useDraft } from '../../store';
import { makeStyles, ThemeProvider } from '../../theme';
import { useSend } from '../chat/composer/use-send';
import { ReviewPager } from './ReviewPager';

/** A draft's files at full size, to check, reorder, remove and caption before sending. */
export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  return (
    <ThemeProvider scheme="plum">
      <Screen>
        <Review {...route.params} onClose={() => navigation.goBack()} />
      </Screen>
    </ThemeProvider>
  );
}

type ReviewProps = ScreenProps<'Review'>['route']['params'] & { onClose: () => void };

function Review({ draftId, fileId, onClose }: ReviewProps) {
  const styles = useStyles();
  const { files, moveFile, removeFile } = useDraft(draftId);
  const [frame, setFrame] = useState<Size | null>(null);
  const [chosen, setChosen] = useState({ id: fileId, index: 0 });
  // If the chosen file goes, its neighbour takes its place.
  const found = files.findIndex(({ id }) => id === chosen.id);
  const index = found >= 0 ? found : Math.min(chosen.index, files.length - 1);
  const file = files[index];
  if (file && (file.id !== chosen.id || index !== chosen.index)) setChosen({ id: file.id, index });
  const isFirst = index === 0;
  const isLast = index === files.length - 1;

  const close = useEffectEvent(onClose);
  useEffect(() => onDismissKey(() => close()), []);
  useEffect(() => {
    if (files.length === 0) close();
  }, [files.length]);

  function turn(step: number) {
    const next = files[index + step];
    if (next) setChosen({ id: next.id, index: index + step });
  }

  if (!file) return null;
  return (
    <>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <View style={styles.counter}>
          <IconButton icon="back" label="Previous" disabled={isFirst} onPress={() => turn(-1)} />
          <Text role="heading" variant="label" color="muted" aria-live="polite">
            {`${index + 1} of ${files.length}`}
          </Text>
          <IconButton icon="forward" label="Next" disabled={isLast} onPress={() => turn(1)} />
        </View>
        <IconButton
          icon="trash"
          label="Remove"
          onPress={() => void removeFile(file.id).catch(toastError)}
        />
      </View>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && <ReviewPager {...{ files, file, index, frame, onClose }} onTurn={turn} />}
      </View>
      {files.length > 1 && (
        <View style={styles.moves}>
          <Button
            label="Move earlier"
            variant="bare"
            disabled={isFirst}
            onPress={() => moveFile(file.id, index - 1)}
          />
          <Button
            label="Move later"
            variant="bare"
            disabled={isLast}
            onPress={() => moveFile(file.id, index + 1)}
          />
        </View>
      )}
      {parseDraftId(draftId).kind === 'message' && <Caption chatId={draftId} onSent={onClose} />}
    </>
  );
}

function Caption({ chatId, onSent }: { chatId: string; onSent: () => void }) {
  const { text, update } = useDraft(chatId);
  const send = useSend(chatId);
  const field = useRef<TextInput>(null);
  return (
    <MessageBar
      label="Caption"
      placeholder="add a caption"
      fieldRef={field}
      value={text}
      onChangeText={(typed) => update({ text: typed })}
      canSend
      onSend={() => {
        onSent();
        send();
      }}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  counter: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stage: { flex: 1, overflow: 'hidden' },
  moves: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
