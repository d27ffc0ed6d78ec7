import { View } from 'react-native';
import { dayName, Text, useNow } from '../../../components';
import { makeStyles } from '../../../theme';

/** Marks a new day or, with `accent`, where the unread messages start. */
export function Divider({ label, accent }: { label: string; accent?: boolean }) {
  const styles = useStyles();
  const rule = <View style={[styles.rule, accent && styles.accent]} />;
  return (
    <View style={styles.divider}>
      {rule}
      <Text variant="label" color={accent ? 'accentText' : 'muted'} style={styles.label}>
        {label}
      </Text>
      {rule}
    </View>
  );
}

export function DayDivider({ instant }: { instant: string }) {
  return <Divider label={dayName(instant, useNow())} />;
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  label: { paddingHorizontal: space.md },
  rule: { flex: 1, height: line.hair },
  accent: { backgroundColor: colors.accentText },
}));
