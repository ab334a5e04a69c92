import { createContext, useContext, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useFormat } from '../i18n/useFormat';
import { useTheme } from '../theme/theme';
import { radii, sizes } from '../theme/tokens';
import { createId } from '../utils/ids';
import ActionDialog from './ActionDialog';
import AppText from './AppText';
import Column from './Column';

const TOAST_DURATION_MS = 6000;
// Clears both the tab bar and a form's footer.
const TOAST_BOTTOM_OFFSET = 80;

const FeedbackContext = createContext(null);

/**
 * - `chooseAction({title, message, actions: [{value, label, destructive?}], cancelLabel?})`
 *   resolves to the chosen `value`, or to null when cancelled.
 * - `confirmAction({title, message, confirmLabel, cancelLabel?, destructive?})` resolves to a boolean.
 * - `showToast(message, action?)`, where `action` is `{label, onPress}`.
 * - `showError(error)` shows the translated error as a toast.
 */
export const useFeedback = () => useContext(FeedbackContext);

const FeedbackProvider = ({ children }) => {
  const { formatError } = useFormat();
  const { textScales } = useTheme();
  const [dialogProps, setDialogProps] = useState(null);
  const [toast, setToast] = useState(null);

  const feedback = useMemo(() => {
    const showToast = (message, action) => {
      setToast({ id: createId(), message, action });
      // Snackbar relies on accessibilityLiveRegion, which iOS does not implement.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    };
    const chooseAction = (options) =>
      new Promise((resolve) => {
        const onResult = (value) => {
          setDialogProps(null);
          resolve(value);
        };
        Keyboard.dismiss();
        setDialogProps({ ...options, onResult });
      });
    const confirmAction = async ({ confirmLabel, destructive, ...options }) => {
      const actions = [{ value: 'confirm', label: confirmLabel, destructive }];
      return (await chooseAction({ ...options, actions })) !== null;
    };
    const showError = (error) => showToast(formatError(error));
    return { chooseAction, confirmAction, showToast, showError };
  }, [formatError]);

  return (
    <FeedbackContext value={feedback}>
      <Column fill collapsable={false} aria-hidden={dialogProps !== null}>
        {children}
      </Column>
      {dialogProps && <ActionDialog {...dialogProps} />}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          action={
            toast.action && {
              ...toast.action,
              contentStyle: styles.toastAction,
              maxFontSizeMultiplier: textScales.compact,
            }
          }
          pointerEvents={toast.action ? 'box-none' : 'none'}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.toastWrapper}
          style={styles.toast}
        >
          <AppText role="alert" variant="label" color="page" scaling="compact">
            {toast.message}
          </AppText>
        </Snackbar>
      )}
    </FeedbackContext>
  );
};

const styles = StyleSheet.create({
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET },
  toast: { borderRadius: radii.md },
  toastAction: { minHeight: sizes.touchTarget },
});

export default FeedbackProvider;
