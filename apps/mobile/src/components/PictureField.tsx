import { UPLOAD_PATH } from '@pgc/shared';
import { View } from 'react-native';
import { OFFLINE_MESSAGE } from '../api/request-error';
import { useConnection, usePictureUpload } from '../store';
import { makeStyles } from '../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { ProgressBar } from './media/ProgressBar';
import { useFilePicker } from './media/use-file-picker';
import { toast } from './toast';

interface PictureFieldProps {
  name: string;
  savedUrl: string | null;
  /** The id of a newly uploaded photo, null once the picture is removed, and else undefined. */
  value: string | null | undefined;
  onChange: (photoId: string | null) => void;
}

export function PictureField({ name, savedUrl, value, onChange }: PictureFieldProps) {
  const styles = useStyles();
  const url = value === undefined ? savedUrl : value && `${UPLOAD_PATH}/${value}/thumbnail`;
  const { offline } = useConnection();
  const { stage, start, cancel } = usePictureUpload((photo) => onChange(photo.id));
  const picker = useFilePicker({
    title: 'Choose a photo',
    photoLimit: 1,
    onPicked: ([picked]) => void (picked && start(picked)),
  });

  return (
    <View style={styles.field}>
      <Avatar name={name} of={{ draftUrl: url }} size="large" />
      <View style={styles.actions}>
        <Button
          label={url ? 'Change photo' : 'Add a photo'}
          icon="camera"
          variant="outline"
          compact
          onPress={() => (offline ? toast(OFFLINE_MESSAGE) : picker.choose())}
        />
        {url && (
          <Button label="Remove photo" variant="bare" compact onPress={() => onChange(null)} />
        )}
      </View>
      {picker.sheet}
      {stage && 'fraction' in stage && (
        <Sheet title="Uploading" onClose={cancel}>
          <ProgressBar label="Uploading" fraction={stage.fraction} />
          <Button label="Cancel" variant="bare" onPress={cancel} />
        </Sheet>
      )}
      {stage && 'problem' in stage && (
        <Sheet title="Not added" onClose={cancel}>
          <Notice tone="error">{stage.problem}</Notice>
          <Button label="Try again" onPress={stage.retry} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  actions: { flexShrink: 1 },
}));
