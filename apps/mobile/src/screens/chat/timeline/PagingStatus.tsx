import { View } from 'react-native';
import { Button, Spinner } from '../../../components';
import type { Timeline } from '../../../store';
import { makeStyles } from '../../../theme';

/** Floats over the list, so that a page that is slow or fails never moves what is being read. */
export function PagingStatus({ timeline: { loading, error, retry } }: { timeline: Timeline }) {
  const styles = useStyles();
  if (!loading && !error) return null;
  return (
    <View style={[styles.status, !error && styles.waiting]}>
      {error ? (
        <Button label="Couldn't load more · try again" variant="outline" compact onPress={retry} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  status: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
  waiting: { padding: space.sm },
}));
