import { View } from 'react-native';
import { describeError, isGone } from '../api/request-error';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { useAnnouncement } from './use-announcement';

interface PendingProps {
  error?: unknown;
  onRetry?: () => unknown;
}

/** Stands in for content that has not arrived: a spinner, or the reason and a way to try again. */
export function Pending({ error, onRetry }: PendingProps) {
  const styles = useStyles();
  useAnnouncement(error ? describeError(error) : null);
  if (!error) {
    return (
      <View style={styles.waiting}>
        <Spinner />
      </View>
    );
  }
  if (isGone(error))
    return <EmptyState icon="alert" title="This isn't available" message={describeError(error)} />;
  return (
    <EmptyState icon="alert" title="Couldn't load this" message={describeError(error)}>
      {onRetry && <Button label="Try again" variant="outline" onPress={onRetry} />}
    </EmptyState>
  );
}

const useStyles = makeStyles(({ space }) => ({
  waiting: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
}));
