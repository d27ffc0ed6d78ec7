import { zodResolver } from '@hookform/resolvers/zod';
import { AlbumForm, endpoints } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { AlreadyCreatedError, Field, FormScreen, toastError } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';

export function NewAlbumScreen({ navigation, route }: ScreenProps<'NewAlbum'>) {
  const { groupId, photoIds } = route.params;
  const createAlbum = useEndpointMutation(endpoints.createAlbum);
  const addPhotos = useEndpointMutation(endpoints.addAlbumPhotos);
  const form = useForm({ resolver: zodResolver(AlbumForm), defaultValues: { title: '' } });
  return (
    <FormScreen
      title="New album"
      form={form}
      submitLabel="Create album"
      resumable
      onSubmit={async (values, { clientId, revised }) => {
        const body = { ...values, client_id: clientId };
        const { id, title } = await createAlbum.run({ params: { id: groupId }, body });
        if (revised && title !== values.title) throw new AlreadyCreatedError('album');
        if (photoIds) {
          await addPhotos
            .run({ params: { id }, body: { photo_ids: photoIds.split(',') } })
            .catch(toastError);
        }
        navigation.replace('Album', { albumId: id });
      }}
    >
      <Field
        control={form.control}
        name="title"
        label="Title"
        placeholder="summer holiday"
        autoFocus
        submits
      />
    </FormScreen>
  );
}
