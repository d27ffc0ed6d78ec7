import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  children: string;
  tone?: 'info' | 'error';
}

/** A sentence that must not be missed. Screen readers announce it when it appears. */
export function Notice({ children, tone = 'info' }: NoticeProps) {
  const styles = useStyles();
  const failed = tone === 'error';
  useAnnouncement(children);
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.box, failed && styles.error]}
    >
      <Text color={failed ? 'danger' : 'text'}>{children}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  box: {
    padding: space.md,
    backgroundColor: colors.raised,
    borderLeftWidth: line.quote,
    borderColor: colors.accent,
  },
  error: { borderColor: colors.danger },
}));
