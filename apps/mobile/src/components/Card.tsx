import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { FoldedIfBlocked } from './FoldedIfBlocked';

/** Something that one member put in a group: a moment, a reply, a plan or a poll. */
export function Card({ authorId, children }: { authorId: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="article" style={styles.card}>
      <FoldedIfBlocked authorId={authorId}>{children}</FoldedIfBlocked>
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
}));
