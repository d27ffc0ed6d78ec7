import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, JoinMode, type EndpointRequest, type Group } from '@pgc/shared';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceRow, Field, FormScreen, Labelled, PictureField, type Save } from '../../components';
import { makeStyles } from '../../theme';
import { joinModes } from './group-wording';

interface GroupFormProps {
  title: string;
  submitLabel: string;
  group?: Group;
  onSubmit: Save<EndpointRequest<typeof endpoints.createGroup>['body']>;
}

export function GroupForm({ group, ...screen }: GroupFormProps) {
  const styles = useStyles();
  const form = useForm({
    resolver: zodResolver(endpoints.createGroup.body),
    defaultValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      join_mode: group?.join_mode ?? 'invite',
    },
  });
  const { control } = form;
  const [name, photoId] = useWatch({ control, name: ['name', 'photo_id'] });
  const { field: joinMode } = useController({ control, name: 'join_mode' });

  return (
    <FormScreen {...screen} form={form} resumable>
      <PictureField
        name={name}
        savedUrl={group?.photo_url ?? null}
        value={photoId}
        onChange={(id) => form.setValue('photo_id', id, { shouldDirty: true })}
      />
      <Field control={control} name="name" label="Group name" placeholder="family, book club…" />
      <Field
        control={control}
        name="description"
        label="Description"
        placeholder="optional"
        multiline
      />
      <Labelled label="Who can join">
        <View role="radiogroup" aria-label="Who can join" style={styles.choices}>
          {JoinMode.options.map((mode) => (
            <ChoiceRow
              key={mode}
              {...joinModes[mode]}
              selected={joinMode.value === mode}
              onPress={() => joinMode.onChange(mode)}
            />
          ))}
        </View>
      </Labelled>
    </FormScreen>
  );
}

const useStyles = makeStyles(({ space }) => ({ choices: { gap: space.sm, marginTop: space.xs } }));
