import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  /** How the choice fared in a vote. It stays fully readable when the row is disabled. */
  result?: string;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  title,
  subtitle,
  result,
  role = 'radio',
  selected,
  ...touch
}: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touch}
      role={role}
      label={result ? `${title}, ${result}` : title}
      dimsWhenDisabled={!result}
      accessibilityHint={subtitle}
      aria-checked={selected}
      style={[styles.row, selected && styles.rowSelected]}
    >
      <ChoiceMark selected={selected} round={role === 'radio'} />
      <View style={styles.words}>
        <Text variant="strong" align="left">
          {title}
        </Text>
        {(subtitle ?? result) ? (
          <Text variant="caption" color="muted">
            {subtitle ?? result}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export function ChoiceMark({ selected, round }: { selected: boolean; round?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, round && styles.round, selected && styles.markSelected]}>
      {selected && <Icon name="check" color="onAccent" size="small" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
  rowSelected: { borderColor: colors.accentText },
  mark: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: line.hair,
    borderColor: colors.outline,
  },
  round: { borderRadius: size.checkbox / 2 },
  markSelected: { backgroundColor: colors.accent, borderColor: colors.accent },
  words: { flex: 1, gap: space.xxs },
}));
