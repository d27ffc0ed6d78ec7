import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits, PollForm } from '@pgc/shared';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import {
  Button,
  DateTimeField,
  Field,
  FormScreen,
  IconButton,
  Labelled,
  Notice,
  Segments,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';

const kinds = [
  { value: false, label: 'One choice' },
  { value: true, label: 'Several choices' },
];

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>) {
  const createPoll = useEndpointMutation(endpoints.createPoll);
  const form = useForm({
    resolver: zodResolver(PollForm),
    defaultValues: { question: '', options: ['', ''], multiple: false, closes_at: null },
  });
  const { control } = form;
  const [options, multiple] = useWatch({ control, name: ['options', 'multiple'] });
  const { errors, isSubmitted } = useFormState({ control });
  const optionsError = errors.options?.root?.message ?? errors.options?.message;
  const setOptions = (labels: string[]) =>
    form.setValue('options', labels, { shouldDirty: true, shouldValidate: isSubmitted });

  return (
    <FormScreen
      title="New poll"
      form={form}
      submitLabel="Create poll"
      onSubmit={async (body) => {
        await createPoll.run({ params: { id: route.params.groupId }, body });
        navigation.goBack();
      }}
    >
      <Field control={control} name="question" label="Question" placeholder="where shall we go?" />
      {options.map((_, index) => (
        <Field
          key={index}
          control={control}
          name={`options.${index}`}
          label={`Option ${index + 1}`}
          trailing={
            options.length > limits.pollOptionsMin && (
              <IconButton
                icon="close"
                label={`Remove option ${index + 1}`}
                color="muted"
                onPress={() => setOptions(options.filter((_label, other) => other !== index))}
              />
            )
          }
        />
      ))}
      {optionsError ? <Notice tone="error">{optionsError}</Notice> : null}
      {options.length < limits.pollOptionsMax && (
        <Button
          label="Add an option"
          icon="plus"
          variant="outline"
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <Labelled label="Each person has">
        <Segments
          label="Each person has"
          options={kinds}
          value={multiple ?? false}
          onChange={(value) => form.setValue('multiple', value, { shouldDirty: true })}
        />
      </Labelled>
      <DateTimeField
        control={control}
        name="closes_at"
        label="Closes"
        hint="Without a time, it stays open."
        optional
      />
    </FormScreen>
  );
}
