import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../store';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Keeps what a blocked person wrote behind "Show". */
export function FoldedIfBlocked({ authorId, children }: { authorId: string; children: ReactNode }) {
  const styles = useStyles();
  const blocked = useMe().blocked_user_ids.includes(authorId);
  const [shown, setShown] = useState(false);
  if (!blocked || shown) return children;
  return (
    <View style={styles.fold}>
      <Text variant="caption" color="muted" align="center">
        From someone you blocked
      </Text>
      <Button label="Show" variant="bare" compact onPress={() => setShown(true)} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fold: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    padding: space.sm,
  },
}));
