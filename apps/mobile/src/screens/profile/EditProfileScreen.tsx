import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits } from '@pgc/shared';
import { useForm, useWatch } from 'react-hook-form';
import { Field, FormScreen, PictureField } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, useMe } from '../../store';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const me = useMe();
  const update = useEndpointMutation(endpoints.updateMe);
  const form = useForm({
    resolver: zodResolver(endpoints.updateMe.body),
    defaultValues: { display_name: me.display_name, bio: me.bio },
  });
  const { control } = form;
  const [name = '', bio = '', avatarId] = useWatch({
    control,
    name: ['display_name', 'bio', 'avatar_id'],
  });

  return (
    <FormScreen
      title="Edit profile"
      form={form}
      submitLabel="Save"
      resumable
      onSubmit={async (_values, { changes }) => {
        await update.run({ body: changes });
        navigation.goBack();
      }}
    >
      <PictureField
        name={name}
        savedUrl={me.avatar_url}
        value={avatarId}
        onChange={(id) => form.setValue('avatar_id', id, { shouldDirty: true })}
      />
      <Field control={control} name="display_name" label="Display name" autoCapitalize="words" />
      <Field
        control={control}
        name="bio"
        label="Bio"
        placeholder="a line about you"
        hint={`${Array.from(bio).length} of ${limits.bio}`}
        multiline
      />
    </FormScreen>
  );
}
