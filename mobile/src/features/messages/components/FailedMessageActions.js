import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { useDraft } from '../useDraft';

const FailedMessageActions = ({ item }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { outbox } = useAccount();
  const { confirmAction, showError } = useFeedback();
  const { restoreText } = useDraft(item.payload.to);

  // Such a conversation has no input to edit the text in.
  const isUnavailable = ['notFound', 'recipientHasNoAccount'].includes(item.error.code);

  const editMessage = () => {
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
    <>
      <AppText variant="caption" color="secondary">
        {isUnavailable ? t('messages.unavailable') : formatError(item.error)}
      </AppText>
      <Row gap="xs" wrap>
        <Button small variant="dangerText" label={t('common.delete')} onPress={discardMessage} />
        {!isUnavailable && (
          <Button small variant="text" label={t('common.edit')} onPress={editMessage} />
        )}
        <Button
          small
          variant="secondary"
          icon="refresh"
          label={t('messages.retry')}
          onPress={() => outbox.retryItem(item).catch(showError)}
        />
      </Row>
    </>
  );
};

export default FailedMessageActions;
