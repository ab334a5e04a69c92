import { useTranslation } from 'react-i18next';
import PersonBadgeRow from '../../../components/PersonBadgeRow';
import QueryList from '../../../components/QueryList';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useRecipients } from '../queries';

const RecipientRow = ({ recipient }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { readAt } = recipient;
  const badge = readAt
    ? { label: t('announcements.read'), icon: 'check', tone: 'good' }
    : { label: t('announcements.unread') };
  return (
    <PersonBadgeRow person={recipient} badge={badge} subtitle={readAt && formatInstant(readAt)} />
  );
};

const RecipientsSheet = ({ announcement, onClose }) => {
  const { t } = useTranslation();
  const recipientsQuery = useRecipients(announcement);

  return (
    <Sheet title={t('announcements.recipients')} onClose={onClose}>
      <QueryList
        query={recipientsQuery}
        items={recipientsQuery.data}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <RecipientRow recipient={item} />}
      />
    </Sheet>
  );
};

export default RecipientsSheet;
