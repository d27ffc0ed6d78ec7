import { endpoints } from '@pgc/shared';
import { EmptyState, FloatingButton, PagedList } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { PollCard } from './PollCard';

export function PollsTab({ groupId }: { groupId: string }) {
  const navigation = useAppNavigation();
  useMarkRead('poll', groupId);
  return (
    <>
      <PagedList
        list={usePagedEndpoint(endpoints.listPolls, { params: { id: groupId } })}
        renderItem={(poll) => <PollCard poll={poll} />}
        empty={
          <EmptyState
            icon="poll"
            title="No polls yet"
            message="Ask a question, and let the group decide."
          />
        }
        rowsPerScreen={3}
        underFloatingButton
      />
      <FloatingButton
        label="New poll"
        onPress={() => navigation.navigate('NewPoll', { groupId })}
      />
    </>
  );
}
