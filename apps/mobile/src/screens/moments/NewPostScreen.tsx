import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits, type Attachment } from '@pgc/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Field, FormScreen } from '../../components';
import { Tray } from '../../components/media/Tray';
import { usePhotoUpload } from '../../components/media/use-photo-upload';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';

const kinds = {
  update: {
    title: 'New post',
    photoLimit: limits.photosPerPost,
    addLabel: 'Add photos',
    hint: undefined,
  },
  story: {
    title: 'New story',
    photoLimit: 1,
    addLabel: 'Add a photo',
    hint: 'A story is removed after 24 hours.',
  },
};

export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>) {
  const kind = route.params.kind === 'story' ? 'story' : 'update';
  const { title, photoLimit, addLabel, hint } = kinds[kind];
  const createPost = useEndpointMutation(endpoints.createPost);
  const form = useForm({
    resolver: zodResolver(endpoints.createPost.body),
    defaultValues: { kind, text: '', photo_ids: [] },
  });
  const [photos, setPhotos] = useState<Attachment[]>([]);

  function choose(chosen: Attachment[]) {
    setPhotos(chosen);
    form.setValue(
      'photo_ids',
      chosen.map(({ id }) => id),
      { shouldDirty: true },
    );
    form.clearErrors();
  }
  const upload = usePhotoUpload({
    limit: photoLimit - photos.length,
    onUploaded: (added) => choose([...photos, ...added]),
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Post"
      onSubmit={async (body) => {
        await createPost.run({ params: { id: route.params.groupId }, body });
        navigation.goBack();
      }}
    >
      <Field
        control={form.control}
        name="text"
        label="Text"
        placeholder="what's new?"
        hint={hint}
        multiline
      />
      {photos.length > 0 && (
        <Tray files={photos} onRemove={(id) => choose(photos.filter((photo) => photo.id !== id))} />
      )}
      {photos.length < photoLimit && (
        <Button label={addLabel} icon="photo" variant="outline" onPress={upload.choose} />
      )}
      {upload.sheet}
    </FormScreen>
  );
}
