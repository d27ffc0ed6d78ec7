import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, PlanForm } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { DateTimeField, Field, FormScreen } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';

export function NewPlanScreen({ navigation, route }: ScreenProps<'NewPlan'>) {
  const createPlan = useEndpointMutation(endpoints.createPlan);
  const form = useForm({
    resolver: zodResolver(PlanForm),
    defaultValues: { title: '', starts_at: '', ends_at: null, location: '', note: '' },
  });
  const { control } = form;
  return (
    <FormScreen
      title="New plan"
      form={form}
      submitLabel="Create plan"
      resumable
      onSubmit={async (values, { clientId }) => {
        const body = { ...values, client_id: clientId };
        await createPlan.run({ params: { id: route.params.groupId }, body });
        navigation.goBack();
      }}
    >
      <Field control={control} name="title" label="Title" placeholder="sunday lunch" />
      <DateTimeField control={control} name="starts_at" label="Starts" />
      <DateTimeField control={control} name="ends_at" label="Ends" hint="Optional" optional />
      <Field control={control} name="location" label="Location" placeholder="optional" />
      <Field control={control} name="note" label="Note" placeholder="optional" multiline />
    </FormScreen>
  );
}
