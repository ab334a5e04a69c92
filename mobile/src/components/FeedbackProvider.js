import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useFormat } from '../i18n/useFormat';
import { radii } from '../theme/tokens';
import { createId } from '../utils/ids';
import AppText from './AppText';
import Column from './Column';
import ConfirmDialog from './ConfirmDialog';

const TOAST_DURATION_MS = 6000;
// Clears both the tab bar and a form's footer.
const TOAST_BOTTOM_OFFSET = 80;

const FeedbackContext = createContext(null);

/**
 * - `confirmAction({title, message, confirmLabel, cancelLabel?, destructive?})` resolves to a boolean.
 * - `showToast(message, action?)`, where `action` is `{label, onPress}`.
 * - `showError(error)` shows the translated error as a toast.
 */
export const useFeedback = () => useContext(FeedbackContext);

const FeedbackProvider = ({ children }) => {
  const { formatError } = useFormat();
  const [dialogProps, setDialogProps] = useState(null);
  const [toast, setToast] = useState(null);

  const feedback = useMemo(() => {
    const showToast = (message, action) => setToast({ id: createId(), message, action });
    const confirmAction = (options) =>
      new Promise((resolve) => {
        const onResult = (isConfirmed) => {
          setDialogProps(null);
          resolve(isConfirmed);
        };
        Keyboard.dismiss();
        setDialogProps({ ...options, onResult });
      });
    return { confirmAction, showToast, showError: (error) => showToast(formatError(error)) };
  }, [formatError]);

  return (
    <FeedbackContext value={feedback}>
      <Column fill collapsable={false} aria-hidden={dialogProps !== null}>
        {children}
      </Column>
      {dialogProps && <ConfirmDialog {...dialogProps} />}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          action={toast.action}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.toastWrapper}
          style={styles.toast}
        >
          <AppText role="alert" variant="label" color="page">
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
});

export default FeedbackProvider;
