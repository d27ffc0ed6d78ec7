import { View } from 'react-native';
import { makeStyles, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  track?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accentText',
  track = 'rule',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(100, Math.round(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({ bar: { height: size.progressBar } }));
