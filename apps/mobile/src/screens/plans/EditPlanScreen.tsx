import { endpoints } from '@pgc/shared';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpoint, useEndpointMutation } from '../../store';
import { PlanFormScreen } from './PlanFormScreen';

const TITLE = 'Edit plan';

export function EditPlanScreen({ navigation, route }: ScreenProps<'EditPlan'>) {
  const params = { id: route.params.planId };
  const query = useEndpoint(endpoints.getPlan, { params });
  const update = useEndpointMutation(endpoints.updatePlan);
  return (
    <Loaded title={TITLE} query={query}>
      {(plan) => (
        <PlanFormScreen
          title={TITLE}
          submitLabel="Save and tell the group"
          plan={plan}
          onSubmit={async (_values, { changes }) => {
            await update.run({ params, body: changes });
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
