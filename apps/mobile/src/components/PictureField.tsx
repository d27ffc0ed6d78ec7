import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { usePhotoUpload } from './media/use-photo-upload';

interface PictureFieldProps {
  name: string;
  savedUrl: string | null;
  /** Gets the id of the uploaded photo, or null when the picture is removed. */
  onChange: (photoId: string | null) => void;
}

export function PictureField({ name, savedUrl, onChange }: PictureFieldProps) {
  const styles = useStyles();
  const [url, setUrl] = useState(savedUrl);
  const upload = usePhotoUpload({
    limit: 1,
    onUploaded([photo]) {
      setUrl(photo.thumbnail_url);
      onChange(photo.id);
    },
  });

  function remove() {
    setUrl(null);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <Avatar name={name} of={{ draftUrl: url }} size="large" />
      <View style={styles.actions}>
        <Button
          label={url ? 'Change photo' : 'Add a photo'}
          icon="camera"
          variant="outline"
          compact
          onPress={upload.choose}
        />
        {url && <Button label="Remove photo" variant="bare" compact onPress={remove} />}
      </View>
      {upload.sheet}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  actions: { flexShrink: 1 },
}));
