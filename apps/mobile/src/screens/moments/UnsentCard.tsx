import { View } from 'react-native';
import { referrerOf } from '../../attachments/referrers';
import { Card, LinkedText, Text } from '../../components';
import { PhotoGrid } from '../../components/media/PhotoGrid';
import { useAppNavigation } from '../../navigation/params';
import { localFilesOf } from '../../outbox/job';
import { isUnsent, type JobOf } from '../../outbox/jobs';
import { useAccount, type Paged } from '../../store';
import { makeStyles } from '../../theme';
import { JobStatus } from '../outbox/JobStatus';
import { nounOf } from '../outbox/job-wording';

type WrittenJob = JobOf<'post' | 'reply'>;

/** As rows for `list`, the jobs that it does not hold yet. */
export function unsentRows(list: Paged<{ client_id: string | null }>, jobs: WrittenJob[]) {
  const stored = new Set(list.items.map((item) => item.client_id));
  return jobs
    .filter((job) => !stored.has(job.client_id) && isUnsent(job))
    .map((job) => ({ id: job.client_id, client_id: job.client_id, job }));
}

/** A post, story or reply that is still in the Outbox. */
export function UnsentCard({ job }: { job: WrittenJob }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const failed = job.state === 'failed';
  return (
    <View style={styles.unsent}>
      <Card authorId={useAccount().userId}>
        <Text variant="label" color={failed ? 'danger' : 'muted'} style={styles.label}>
          {`Your ${nounOf([job])} · ${failed ? 'not sent' : 'not sent yet'}`}
        </Text>
        {job.body !== '' && <LinkedText body={job.body} />}
        <PhotoGrid
          photos={localFilesOf(job)}
          referrer={referrerOf.draft(job.group_id)}
          onPress={() => navigation.navigate('Outbox')}
        />
        <JobStatus jobs={[job]} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  unsent: { backgroundColor: colors.raised },
  label: { paddingTop: space.sm },
}));
