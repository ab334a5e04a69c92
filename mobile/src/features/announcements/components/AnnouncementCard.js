import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';

/** `children` are the card's buttons. */
const AnnouncementCard = ({ announcement, isUnread, showsTeam, children }) => {
  const { formatInstant, formatName } = useFormat();
  const { teamName, authorName, createdAt, text } = announcement;

  return (
    <Card highlighted={isUnread}>
      <Column>
        {showsTeam && (
          <AppText variant="label" color="accentText">
            {teamName}
          </AppText>
        )}
        <Row spread wrap gap="xs">
          <AppText variant="detail" color="secondary">
            {formatName(authorName)}
          </AppText>
          <AppText variant="detail" color="secondary">
            {formatInstant(createdAt)}
          </AppText>
        </Row>
      </Column>
      <AppText selectable>{text}</AppText>
      {children}
    </Card>
  );
};

export default AnnouncementCard;
