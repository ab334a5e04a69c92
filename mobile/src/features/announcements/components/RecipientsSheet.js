import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import { useRecipients } from '../queries';

const RecipientRow = ({ recipient }) => {
  const { t } = useTranslation();
  const { formatInstant, joinParts } = useFormat();
  const { hasLargeText } = useTheme();
  const { readAt } = recipient;
  const status = readAt ? t('announcements.read') : t('announcements.unread');
  const readTime = readAt && formatInstant(readAt);

  if (hasLargeText) return <PersonRow person={recipient} subtitle={joinParts(status, readTime)} />;
  return (
    <PersonRow
      person={recipient}
      subtitle={readTime}
      trailing={
        readAt ? <Badge icon="check" tone="good" label={status} /> : <Badge label={status} />
      }
    />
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
