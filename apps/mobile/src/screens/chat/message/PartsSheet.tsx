import { describeFiles, type Attachment, type Message } from '@pgc/shared';
import { View } from 'react-native';
import { referrerOf } from '../../../attachments/referrers';
import { OptionRow, Sheet, Text, Touchable, type IconName } from '../../../components';
import { RemoteThumbnail } from '../../../components/media/RemoteThumbnail';
import type { Forwardable } from '../../../outbox/jobs/forward';
import { makeStyles } from '../../../theme';

/** Something that can be done with a whole message, or with one of its files. */
export interface PartsAction {
  icon: IconName;
  title: string;
  whole: Forwardable;
  run: (part: Forwardable) => void;
}

export const hasSeveralParts = ({ body, attachments }: Forwardable) =>
  attachments.length > (body ? 0 : 1);

interface PartsSheetProps {
  message: Message;
  action: PartsAction;
  onClose: () => void;
}

export function PartsSheet({ message, action, onClose }: PartsSheetProps) {
  const styles = useStyles();
  const { icon, title, whole } = action;
  const photos = whole.attachments.filter(({ kind }) => kind === 'photo');
  const documents = whole.attachments.filter(({ kind }) => kind === 'document');

  function choose(part: Forwardable) {
    onClose();
    action.run(part);
  }
  const chooseFile = (file: Attachment) => choose({ body: '', attachments: [file] });

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionRow
        icon={icon}
        title={whole.body ? 'The whole message' : `All ${describeFiles(whole.attachments)}`}
        onPress={() => choose(whole)}
      />
      <Text variant="label" color="muted" style={styles.label}>
        Or only
      </Text>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <Touchable
              key={photo.id}
              label={`Photo ${photo.name}`}
              feedback="fade"
              onPress={() => chooseFile(photo)}
              style={styles.photo}
            >
              <RemoteThumbnail file={photo} referrer={referrerOf.message(message)} small />
            </Touchable>
          ))}
        </View>
      )}
      {documents.map((file) => (
        <OptionRow key={file.id} icon="file" title={file.name} onPress={() => chooseFile(file)} />
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles(({ chat, colors, space }) => ({
  label: { paddingTop: space.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { width: chat.trayTile, height: chat.trayTile, backgroundColor: colors.pressed },
}));
