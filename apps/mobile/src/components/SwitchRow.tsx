import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import type { IconName } from './icon-paths';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  /** For a screen reader, when the title alone does not say what is switched. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, label, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      label={label ?? row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, line, size: { toggle } }) => ({
  track: {
    width: toggle.width,
    height: toggle.height,
    padding: (toggle.height - toggle.thumb) / 2 - line.hair,
    borderWidth: line.hair,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: toggle.thumb, height: toggle.thumb, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
