import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import { useDraft } from '../useDraft';

/** `canEdit` is false if the conversation has no input to edit the text in. */
const FailedMessageActions = ({ item, canEdit }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { outbox } = useAccount();
  const { confirmAction, showError } = useFeedback();
  const { restoreText } = useDraft(item.payload.to);
  // A second tap can arrive before storage has removed the item.
  const isTextRestored = useRef(false);

  const editMessage = () => {
    if (isTextRestored.current) return;
    isTextRestored.current = true;
    restoreText(item.payload.text);
    outbox.discardItem(item).catch(showError);
  };

  const discardMessage = async () => {
    const isConfirmed = await confirmAction({
      title: t('messages.discard.title'),
      message: t('messages.discard.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await outbox.discardItem(item).catch(showError);
  };

  return (
    <Column gap="xs" style={styles.container}>
      <AppText variant="detail" color="secondary" style={styles.reason}>
        {item.error.code === 'notFound' ? t('messages.unavailable') : formatError(item.error)}
      </AppText>
      <Row gap="xs" wrap style={styles.buttons}>
        <Button small variant="dangerText" label={t('common.delete')} onPress={discardMessage} />
        {canEdit && <Button small variant="text" label={t('common.edit')} onPress={editMessage} />}
        <Button
          small
          variant="secondary"
          icon="refresh"
          label={t('messages.retry')}
          onPress={() => outbox.retryItem(item).catch(showError)}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  reason: { textAlign: 'right' },
  buttons: { justifyContent: 'flex-end' },
});

export default FailedMessageActions;
