import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { holdFocus, onDismissKey } from '../native/overlay';
import { makeStyles, useTheme } from '../theme';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Pending } from './Pending';
import { lazyModule, useLazyModule } from './lazy-module';

export const sheetLibrary = lazyModule(() => import('./bottom-sheet'));

const useOpenSheets = create(() => ({ count: 0 }));
const countSheets = (change: number) =>
  useOpenSheets.setState(({ count }) => ({ count: count + change }));

export const useSheetIsOpen = () => useOpenSheets(({ count }) => count > 0);

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It is drawn in the app's own tree, never in a `Modal`. */
export function Sheet(props: SheetProps) {
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(props.onClose);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Overlay {...props} />
      </NavigationContext>
    </Portal>
  );
}

function Overlay({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { duration, space } = useTheme();
  const insets = useSafeAreaInsets();
  const motion = useMemo(() => ({ duration: duration.sheet }), [duration]);
  const close = useEffectEvent(onClose);
  const { module: library } = useLazyModule(sheetLibrary);

  useEffect(() => onDismissKey(() => close()), []);
  useEffect(() => {
    countSheets(1);
    return () => countSheets(-1);
  }, []);

  if (!library) {
    return (
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <Pending />
      </Pressable>
    );
  }
  const { BottomSheet, BottomSheetScrollView } = library;
  return (
    <View
      ref={holdFocus}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={styles.column}>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + space.xxl}
          animationConfigs={motion}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <View style={styles.title}>
                <Heading>{title}</Heading>
              </View>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            <View style={[styles.body, { paddingBottom: insets.bottom + space.xxl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  overlay: { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: { backgroundColor: colors.page },
  edge: {
    alignItems: 'center',
    padding: space.sm,
    borderTopWidth: line.hair,
    borderColor: colors.rule,
  },
  handle: { ...size.sheetHandle, backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.xxl,
    paddingRight: space.md,
  },
  title: { flex: 1, paddingVertical: space.sm },
  body: { gap: space.sm, paddingHorizontal: space.xxl, paddingTop: space.sm },
}));
