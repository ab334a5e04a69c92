import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { useFormat } from '../../../i18n/useFormat';
import { useReads } from '../reads';

/** `children` are an admin's actions. */
const AnnouncementCard = ({ announcement, showsTeam, children }) => {
  const { t } = useTranslation();
  const { formatInstant, formatName, joinParts } = useFormat();
  const { isUnread, markRead } = useReads();
  const { teamName, authorName, createdAt, text } = announcement;

  return (
    <Card highlighted={isUnread(announcement)}>
      <Column gap="sm">
        <Column>
          {showsTeam && (
            <AppText variant="label" color="accentText">
              {teamName}
            </AppText>
          )}
          <AppText variant="detail" color="secondary">
            {joinParts(formatName(authorName), formatInstant(createdAt))}
          </AppText>
        </Column>
        <AppText selectable>{text}</AppText>
        {isUnread(announcement) && (
          <Button
            small
            icon="check"
            label={t('announcements.markRead')}
            onPress={() => markRead(announcement)}
          />
        )}
        {children}
      </Column>
    </Card>
  );
};

export default AnnouncementCard;
