import { zodResolver } from '@hookform/resolvers/zod';
import { AlbumForm, endpoints } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { AlreadyCreatedError, Field, FormScreen, toastError } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useEndpointMutation } from '../../store';

export function NewAlbumScreen({ navigation, route }: ScreenProps<'NewAlbum'>) {
  const { groupId, photoIds } = route.params;
  const createAlbum = useEndpointMutation(endpoints.createAlbum);
  const { outbox } = useAccount();
  const form = useForm({ resolver: zodResolver(AlbumForm), defaultValues: { title: '' } });
  return (
    <FormScreen
      title="New album"
      form={form}
      submitLabel="Create album"
      resumable
      onSubmit={async (values, { clientId, revised }) => {
        const body = { ...values, client_id: clientId };
        const album = await createAlbum.run({ params: { id: groupId }, body });
        if (revised && album.title !== values.title) throw new AlreadyCreatedError('album');
        if (photoIds) await outbox.addToAlbum(album, photoIds.split(',')).catch(toastError);
        navigation.replace('Album', { albumId: album.id });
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
