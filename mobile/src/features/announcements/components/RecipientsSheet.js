import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useRecipients } from '../queries';

const RecipientsSheet = ({ announcement, onClose }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const recipientsQuery = useRecipients(announcement);

  const renderRecipient = ({ item: recipient }) => (
    <PersonRow
      person={recipient}
      subtitle={recipient.readAt && formatInstant(recipient.readAt)}
      trailing={
        recipient.readAt ? (
          <Badge icon="check" tone="good" label={t('announcements.read')} />
        ) : (
          <Badge label={t('announcements.unread')} />
        )
      }
    />
  );

  return (
    <Sheet title={t('announcements.recipients')} onClose={onClose}>
      <QueryList
        query={recipientsQuery}
        items={recipientsQuery.data}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRecipient}
      />
    </Sheet>
  );
};

export default RecipientsSheet;
