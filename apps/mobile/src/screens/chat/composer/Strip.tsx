import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { ProgressBar } from '../../../components/media/ProgressBar';
import { keepsFocus } from '../../../native/desktop-input';
import { makeStyles } from '../../../theme';

interface Dismissal {
  dismiss?: { label: string; onPress: () => void };
}

/** Something above the composer's field, with a cross that removes it. */
export function Strip({ dismiss, children }: Dismissal & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.content}>{children}</View>
      {dismiss && <IconButton {...dismiss} {...keepsFocus} icon="close" color="muted" />}
    </View>
  );
}

type ProgressStripProps = Dismissal & { verb: string; done: number; total: number };

export function ProgressStrip({ verb, done, total, dismiss }: ProgressStripProps) {
  return (
    <Strip dismiss={dismiss}>
      <Text variant="caption" color="muted">
        {`${verb} ${Math.min(done + 1, total)} of ${total}`}
      </Text>
      <ProgressBar label={`${verb} files`} fraction={done / total} />
    </Strip>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderTopWidth: line.hair,
    borderColor: colors.rule,
  },
  content: { flex: 1, gap: space.xs, paddingHorizontal: space.xs },
}));
