import { endpoints } from '@pgc/shared';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';
import { PlanFormScreen } from './PlanFormScreen';
import { deviceTimeZone } from './time-zones';

export function NewPlanScreen({ navigation, route }: ScreenProps<'NewPlan'>) {
  const create = useEndpointMutation(endpoints.createPlan);
  const update = useEndpointMutation(endpoints.updatePlan);
  return (
    <PlanFormScreen
      title="New plan"
      submitLabel="Create plan"
      onSubmit={async (values, { clientId, revised, changes }) => {
        const body = { ...values, time_zone: deviceTimeZone(), client_id: clientId };
        const { id } = await create.run({ params: { id: route.params.groupId }, body });
        if (revised) await update.run({ params: { id }, body: changes });
        navigation.goBack();
      }}
    />
  );
}
