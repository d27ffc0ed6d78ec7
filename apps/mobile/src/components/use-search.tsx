import { limits } from '@pgc/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useSettled } from './use-settled';

/** A search `field` to render, and as `q` what it held at the last pause in typing. */
export function useSearch(label: string, { initial = '', autoFocus = false } = {}) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const [typed, setTyped] = useState(initial);
  const field = (
    <View style={styles.bar}>
      <TextField
        label={label}
        hideLabel
        placeholder={largeText ? 'search' : label.toLowerCase()}
        value={typed}
        onChangeText={setTyped}
        maxLength={limits.search}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" color="muted" size="medium" />}
        trailing={
          typed !== '' && (
            <IconButton icon="close" label="Clear" color="muted" onPress={() => setTyped('')} />
          )
        }
      />
    </View>
  );
  return { field, q: useSettled(typed.trim()) || undefined };
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
