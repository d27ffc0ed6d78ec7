import { endpoints } from '@pgc/shared';
import { DetailScreen } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpoint } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { PlanCard } from './PlanCard';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>) {
  const query = useEndpoint(endpoints.getPlan, { params: { id: route.params.planId } });
  useMarkRead('plan', route.params.planId);
  return (
    <DetailScreen title="Plan" noun="plan" query={query}>
      {(plan) => <PlanCard plan={plan} onDeleted={() => navigation.goBack()} />}
    </DetailScreen>
  );
}
