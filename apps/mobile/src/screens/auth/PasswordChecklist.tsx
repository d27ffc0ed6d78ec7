import { passwordChecklist } from '@pgc/shared';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { makeStyles } from '../../theme';

export function PasswordChecklist({ password, email }: { password: string; email: string }) {
  const styles = useStyles();
  const checks = passwordChecklist(password, email);
  const metCount = password === '' ? 0 : checks.filter((check) => check.met).length;
  return (
    <View style={styles.block}>
      <View style={styles.meter}>
        {checks.map(({ label }, index) => (
          <View key={label} style={[styles.step, index < metCount && styles.stepMet]} />
        ))}
      </View>
      <View role="list" aria-label="Password rules" style={styles.list}>
        {checks.map(({ label, met }) => (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={`${label}: ${met ? 'done' : 'not yet'}`}
            style={styles.check}
          >
            <View style={styles.mark}>
              {met ? (
                <Icon name="check" color="accentText" size="small" />
              ) : (
                <View style={styles.bullet} />
              )}
            </View>
            <Text variant="caption" color={met ? 'text' : 'muted'} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  block: { gap: space.sm, marginTop: -space.sm },
  meter: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, height: size.progressBar, backgroundColor: colors.rule },
  stepMet: { backgroundColor: colors.accent },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  label: { flexShrink: 1 },
  check: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mark: { width: size.icon.small, alignItems: 'center' },
  bullet: { width: size.bullet, height: size.bullet, backgroundColor: colors.outline },
}));
