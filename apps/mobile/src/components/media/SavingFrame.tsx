import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';
import type { Saving } from '../../attachments/file-saver';
import { useAccount } from '../../store';
import { makeStyles } from '../../theme';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useSettled } from '../use-settled';
import { PermissionSheet } from './PermissionSheet';
import { ProgressBar } from './ProgressBar';

const NO_NOTICES = { missed: '', denial: '' };

/** These stay until they are dismissed, since nobody watches a long save to its end. */
export const useSavingNotices = create(() => NO_NOTICES);

/** Shows the saves that are under way above every screen. */
export function SavingFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const savings = useStore(useAccount().fileCache.saver.underWay);
  const { missed, denial } = useSavingNotices();
  useEffect(() => () => useSavingNotices.setState(NO_NOTICES), []);

  // A save that is over at once does not move the screen.
  const shown = useSettled(savings.length > 0) ? savings : [];
  const hasRows = shown.length > 0 || missed !== '';
  const insetsLeft = useMemo(() => (hasRows ? { ...insets, top: 0 } : insets), [hasRows, insets]);

  return (
    <>
      {hasRows && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          {shown.map((saving) => (
            <SavingRow key={saving.key} saving={saving} />
          ))}
          {missed !== '' && (
            <View style={styles.row}>
              <Icon name="alert" color="accentText" size="medium" />
              <ErrorText color="text" align="left" style={styles.words}>
                {missed}
              </ErrorText>
              <Button
                label="OK"
                variant="bare"
                compact
                onPress={() => useSavingNotices.setState({ missed: '' })}
              />
            </View>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={insetsLeft}>{children}</SafeAreaInsetsContext>
      {denial !== '' && (
        <PermissionSheet
          message={denial}
          onClose={() => useSavingNotices.setState({ denial: '' })}
        />
      )}
    </>
  );
}

function SavingRow({ saving }: { saving: Saving }) {
  const styles = useStyles();
  const { purpose, position, count, percent, setback, cancel } = saving;
  const doing = purpose === 'save' ? 'Saving' : 'Preparing to share';
  const delay = setback === 'offline' ? 'waiting for a connection' : 'trying again';
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption">
          {doing + (count > 1 ? ` ${position} of ${count}` : '') + (setback ? ` · ${delay}` : '')}
        </Text>
        <ProgressBar label={doing} fraction={percent / 100} />
      </View>
      <Button
        label="Cancel"
        spokenLabel={`Cancel ${doing.toLowerCase()}`}
        variant="bare"
        compact
        onPress={cancel}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  banner: { alignItems: 'center', backgroundColor: colors.pressed },
  row: {
    width: '100%',
    maxWidth: size.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1, gap: space.xs, paddingVertical: space.sm },
}));
