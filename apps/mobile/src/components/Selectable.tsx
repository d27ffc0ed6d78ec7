import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme';
import { ChoiceMark } from './ChoiceRow';
import { Touchable } from './Touchable';

export interface Checkbox {
  label: string;
  checked: boolean;
  onToggle: () => void;
}

interface SelectableProps {
  /** While there is one, it takes every press in place of the content. */
  checkbox: Checkbox | undefined;
  onPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Selectable({ checkbox, onPhoto, style, children }: SelectableProps) {
  const styles = useStyles();
  const covered = checkbox !== undefined;
  return (
    <View style={style}>
      <View
        collapsable={false}
        aria-hidden={covered}
        {...{ inert: covered }}
        style={styles.content}
      >
        {children}
      </View>
      {checkbox && (
        <Touchable
          role="checkbox"
          label={checkbox.label}
          aria-checked={checkbox.checked}
          onPress={checkbox.onToggle}
          style={[StyleSheet.absoluteFill, onPhoto ? styles.overPhoto : styles.overRow]}
          pressedStyle={styles.pressed}
        >
          <View style={styles.mark}>
            <ChoiceMark selected={checkbox.checked} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  content: { flexGrow: 1 },
  overPhoto: { alignItems: 'flex-end', padding: space.sm },
  overRow: { alignItems: 'flex-end', padding: space.xl },
  pressed: { backgroundColor: colors.rule },
  mark: { backgroundColor: colors.page },
}));
