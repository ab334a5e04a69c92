import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Button from '../Button';
import ScrollBody from '../ScrollBody';
import Sheet from '../Sheet';

/**
 * A Sheet that asks before closing while `isDirty`. It asks in the same sheet, since iOS does not
 * reliably dismiss two nested modals at once.
 */
const GuardedSheet = ({ title, isDirty, onClose, children }) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const keepEditing = () => setIsConfirmingDiscard(false);

  const requestClose = () => {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  };

  const discardChanges = () => {
    setIsConfirmingDiscard(false);
    onClose();
  };

  return (
    <Sheet
      title={isConfirmingDiscard ? t('common.discard.title') : title}
      onClose={isConfirmingDiscard ? keepEditing : requestClose}
    >
      <View style={[styles.content, isConfirmingDiscard && styles.hidden]}>{children}</View>
      {isConfirmingDiscard && (
        <ScrollBody>
          <AppText color="secondary">{t('common.discard.message')}</AppText>
          <Button variant="danger" label={t('common.discard.confirm')} onPress={discardChanges} />
          <Button variant="secondary" label={t('common.discard.cancel')} onPress={keepEditing} />
        </ScrollBody>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
  // The inputs stay mounted, so they keep their state.
  hidden: { display: 'none' },
});

export default GuardedSheet;
