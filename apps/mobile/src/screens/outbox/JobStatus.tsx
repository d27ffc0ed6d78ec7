import { View } from 'react-native';
import { Button, IconButton, Text, toastError } from '../../components';
import { ErrorText } from '../../components/ErrorText';
import { ProgressBar } from '../../components/media/ProgressBar';
import { canSendTheRest, isUploaded } from '../../outbox/job';
import { useAccount, useConnection, useUploadProgress } from '../../store';
import { makeStyles } from '../../theme';
import { askToDiscard, cancelSending } from './job-choices';
import { reasonsOf, type JobGroup } from './job-wording';

export function JobStatus({ jobs }: { jobs: JobGroup }) {
  return jobs[0].state === 'failed' ? <JobFailure jobs={jobs} /> : <JobProgress jobs={jobs} />;
}

/** The one progress mark of something on its way, however many files it has. */
export function JobProgress({ jobs }: { jobs: JobGroup }) {
  const styles = useStyles();
  const account = useAccount();
  const { offline } = useConnection();
  const fraction = useUploadProgress(jobs);
  const doing = offline ? 'Waiting' : jobs.every(isUploaded) ? 'Sending' : 'Uploading';
  return (
    <View style={styles.progress}>
      <View style={styles.meter}>
        <Text variant="caption" color="muted">
          {fraction === null ? doing : `${doing} · ${Math.round(100 * fraction)}%`}
        </Text>
        {fraction !== null && <ProgressBar label="Uploading" fraction={fraction} />}
      </View>
      <IconButton
        icon="close"
        label="Cancel sending"
        color="muted"
        onPress={() => cancelSending(account, jobs)}
      />
    </View>
  );
}

/** Why something failed, and what to do about it. */
export function JobFailure({ jobs }: { jobs: JobGroup }) {
  const styles = useStyles();
  const account = useAccount();
  const { outbox } = account;
  const retry = () => void outbox.retry(...jobs).catch(toastError);
  const sendTheRest = () => void outbox.sendTheRest(jobs[0]).catch(toastError);
  return (
    <View>
      <ErrorText align="right" style={styles.reason}>
        {reasonsOf(jobs)}
      </ErrorText>
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="bare"
          compact
          onPress={() => askToDiscard(account, jobs)}
        />
        <Button label="Retry" icon="retry" variant="bare" compact onPress={retry} />
        {canSendTheRest(jobs[0]) && (
          <Button label="Send the rest" variant="bare" compact onPress={sendTheRest} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  meter: { flex: 1, gap: space.xs },
  reason: { paddingTop: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
