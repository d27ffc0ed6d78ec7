import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <TextField
        {...props}
        hideLabel
        placeholder={props.label.toLowerCase()}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" color="muted" size="medium" />}
        trailing={
          props.value !== '' && (
            <IconButton
              icon="close"
              label="Clear"
              color="muted"
              onPress={() => props.onChangeText('')}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
