import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A choice of one among a few short options, side by side. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            feedback={selected ? 'fade' : 'fill'}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="strong" color={selected ? 'page' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, space, textScale }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
  segment: {
    justifyContent: 'center',
    padding: space.xs,
    // Enlarged words may not fit in equal shares.
    ...(textScale > 1 ? { flexGrow: 1, paddingHorizontal: space.sm } : { flex: 1 }),
  },
  selected: { backgroundColor: colors.text },
}));
