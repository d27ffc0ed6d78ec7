import type { Message } from '@pgc/shared';
import { Button, toastError } from '../../../components';
import { useAccount, useCanSendNow, type MessageJob } from '../../../store';
import { makeStyles } from '../../../theme';
import { JobFailure } from '../../outbox/JobStatus';
import { useUnsentEdit } from './use-unsent-edit';

/** Under a bubble: why it failed and what to do, or a way past a slow upload. */
export function UnsentActions({ job }: { job: MessageJob }) {
  const styles = useStyles();
  const { outbox } = useAccount();
  if (useCanSendNow(job)) {
    const sendNow = () => void outbox.sendNow(job).catch(toastError);
    return <Button label="Send now" variant="bare" compact onPress={sendNow} style={styles.end} />;
  }
  return job.state === 'failed' && <JobFailure jobs={[job]} />;
}

export function EditFailure({ message }: { message: Message }) {
  const edit = useUnsentEdit(message);
  return edit?.state === 'failed' && <JobFailure jobs={[edit]} />;
}

const useStyles = makeStyles(() => ({ end: { alignSelf: 'flex-end' } }));
