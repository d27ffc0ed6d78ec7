import { endpoints } from '@pgc/shared';
import { EmptyState, Notice } from '../../components';
import { usePublicCall } from './use-public-call';

export function CheckYourEmail({ message }: { message: string }) {
  const { data: server } = usePublicCall((api) => api.call(endpoints.getServerInfo));
  return (
    <EmptyState icon="mail" title="Check your email" message={message}>
      {server?.mail === 'terminal' && (
        <Notice>
          This server doesn't send mail yet. The link is printed in the terminal where the server
          runs.
        </Notice>
      )}
    </EmptyState>
  );
}
