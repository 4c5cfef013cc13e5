import { useEffect, useState } from 'react';
import { Animated, BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { RADII, WIDE_PAGE_MARGIN, createStyleHook } from 'theme';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ENTRANCE_DURATION_MS = 200;

const useDialogStore = create(() => ({ dialog: null }));

export function closeDialog(value = null) {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(value);
}

/**
 * Shows a bottom sheet of `actions`, each Button props plus a `value`. Resolves with the chosen
 * `value`, or with null on cancel.
 */
export function showDialog({ title, message, actions, cancelLabel = 'Cancel' }) {
  closeDialog();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useDialogStore.setState({ dialog: { title, message, actions, cancelLabel, resolve } });
  });
}

export async function confirmAction({ confirmLabel, variant = 'destructive', ...dialog }) {
  return Boolean(
    await showDialog({ ...dialog, actions: [{ label: confirmLabel, variant, value: true }] }),
  );
}

function DialogSheet({ title, message, actions, cancelLabel }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const cancelDialog = () => closeDialog();

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog();
      return true;
    });
    return () => subscription.remove();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [48, 0] });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
      <Touchable
        aria-hidden
        focusable={false}
        onPress={cancelDialog}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={[styles.sheet, { transform: [{ translateY }] }]}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          <Column gap={6} style={styles.text}>
            <Text role="heading" variant="titleSmall">
              {title}
            </Text>
            {message && <Text color="onSurfaceMuted">{message}</Text>}
          </Column>
          {actions.map(({ value, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              variant="tonal"
              {...buttonProps}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button label={cancelLabel} variant="neutral" onPress={cancelDialog} />
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

/** Draws the open dialog over `children`. It is no Modal, which iOS cannot chain to a picker. */
export function DialogHost({ children }) {
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <>
      {/* A collapsable view would be flattened, and re-parent every screen when aria-hidden changes. */}
      <Column isFlexible collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </Column>
      {dialog && <DialogSheet key={dialog.title} {...dialog} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: RADII.heroCard,
    borderTopRightRadius: RADII.heroCard,
    backgroundColor: colors.surface,
  },
  content: { gap: 12, padding: WIDE_PAGE_MARGIN },
  text: { marginBottom: 8 },
}));
