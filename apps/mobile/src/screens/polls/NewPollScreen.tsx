import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits, PollForm, type Poll } from '@pgc/shared';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  AlreadyCreatedError,
  Button,
  DateTimeField,
  Field,
  FormScreen,
  IconButton,
  Labelled,
  Segments,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';

const kinds = [
  { value: false, label: 'One choice' },
  { value: true, label: 'Several choices' },
];

const asksTheSame = (poll: Poll, form: z.output<typeof PollForm>) =>
  poll.question === form.question &&
  poll.multiple === form.multiple &&
  poll.closes_at === (form.closes_at ?? null) &&
  poll.options.map(({ label }) => label).join('\n') === form.options.join('\n');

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
      resumable
      onSubmit={async (values, { clientId, revised }) => {
        const body = { ...values, client_id: clientId };
        const poll = await createPoll.run({ params: { id: route.params.groupId }, body });
        if (revised && !asksTheSame(poll, values)) throw new AlreadyCreatedError('poll');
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
      {optionsError ? <Labelled error={optionsError} /> : null}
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
        hint="Leave this empty to keep the poll open."
        optional
      />
    </FormScreen>
  );
}
