import { endpoints } from '@pgc/shared';
import { DetailScreen } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpoint } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { PollCard } from './PollCard';

export function PollScreen({ navigation, route }: ScreenProps<'Poll'>) {
  const query = useEndpoint(endpoints.getPoll, { params: { id: route.params.pollId } });
  useMarkRead('poll', route.params.pollId);
  return (
    <DetailScreen title="Poll" noun="poll" query={query}>
      {(poll) => <PollCard poll={poll} onDeleted={() => navigation.goBack()} />}
    </DetailScreen>
  );
}
