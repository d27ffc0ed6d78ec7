import { makeStyles } from '../theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.label}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  label: { paddingHorizontal: space.lg, paddingTop: space.xxl, paddingBottom: space.sm },
}));
