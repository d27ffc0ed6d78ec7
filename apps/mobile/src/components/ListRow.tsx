import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconName } from './icon-paths';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown at the far end, as part of the row's own target. */
  trailing?: ReactNode;
  /** A few words at the far end, or in large text under the subtitle. */
  status?: ReactNode;
  /** Buttons at the far end, beside the row's own target. */
  actions?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  status,
  actions,
  chevron,
  destructive,
  ...touch
}: ListRowProps) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const statusBox = status && <View style={styles.status}>{status}</View>;
  const ink = destructive ? 'accentText' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={ink} size="medium" /> : leading}
      <View style={styles.words}>
        <Text color={ink} align="left" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" align="left" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {largeText && statusBox}
      </View>
      {!largeText && statusBox}
      {trailing}
      {chevron && <Icon name="forward" color="muted" size="small" />}
    </>
  );
  return (
    <View style={styles.row}>
      {touch.onPress ? (
        <Touchable {...touch} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, largeText, line, size, space, textScale }) => ({
  // Buttons that would squeeze the words go below them.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: size.rowBesideButtons * textScale,
    minHeight: size.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
  status: {
    flexDirection: largeText ? 'row' : 'column',
    alignItems: largeText ? 'center' : 'flex-end',
    rowGap: space.xs,
    columnGap: space.sm,
  },
  title: { fontFamily: fonts.medium },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
}));
