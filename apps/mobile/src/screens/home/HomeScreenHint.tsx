import { View } from 'react-native';
import { Button, Heading, Icon, Notice, Text } from '../../components';
import { device } from '../../native/device';
import { usePreferences } from '../../store';
import { makeStyles } from '../../theme';

const steps = [
  { icon: 'share', words: '1. Tap Share in Safari. It may be behind the button with three dots.' },
  { icon: 'plus', words: '2. Tap Add to Home Screen.' },
  { icon: 'key', words: '3. Open the new icon, and sign in again there.' },
] as const;

/** Safari erases what a tab has stored after seven days unused, and gives it no notifications. */
export function HomeScreenHint({ hasUnsent }: { hasUnsent: boolean }) {
  const styles = useStyles();
  const { homeScreenHintSeen, update } = usePreferences();
  if (device.notifier.appKind !== 'iphone-tab' || homeScreenHintSeen) return null;
  return (
    <View style={styles.hint}>
      <Heading>Put this app on your Home Screen</Heading>
      <Text color="muted">
        There it can show notifications, and Safari won't erase what you haven't sent yet.
      </Text>
      {steps.map(({ icon, words }) => (
        <View key={icon} style={styles.step}>
          <Icon name={icon} color="accentText" size="medium" />
          <Text style={styles.words}>{words}</Text>
        </View>
      ))}
      {hasUnsent ? (
        <Notice>Let your Outbox empty first. What is unsent stays in this tab.</Notice>
      ) : (
        <Text color="muted">Send any drafts first, since they stay in this tab.</Text>
      )}
      <Button
        label="Got it"
        variant="outline"
        onPress={() => update({ homeScreenHintSeen: true })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  hint: {
    gap: space.md,
    padding: space.lg,
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
