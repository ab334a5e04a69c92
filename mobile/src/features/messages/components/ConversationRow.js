import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import CountBadge from '../../../components/CountBadge';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { useMessageDates } from '../useMessageDates';
import QueueStatus from './QueueStatus';

const ConversationRow = ({ conversation, onPress }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { formatTimeOrDay } = useMessageDates();
  const { player, unread, lastMessageAt, lastMessageText, lastSenderId, queueStatus } =
    conversation;
  const name = useFormat().formatName(player.displayName);
  const prefix = lastSenderId === userId ? t('messages.ownPrefix') : '';
  const preview = prefix + (lastMessageText ?? '').replace(/\s+/g, ' ');
  const time = formatTimeOrDay(lastMessageAt);
  const labelParts = [
    unread > 0 ? t('common.labelWithUnread', { label: name, count: unread }) : name,
    queueStatus && t(`messages.statuses.${queueStatus}`),
    preview,
    time,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      highlighted={unread > 0}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={name} photoUrl={player.photoUrl} size={46} />
        <Column fill>
          <Row spread>
            <AppText variant="strong" numberOfLines={1}>
              {name}
            </AppText>
            <Column>
              <AppText variant="caption" color="secondary" scaling="compact">
                {time}
              </AppText>
            </Column>
          </Row>
          <Row spread>
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {preview}
            </AppText>
            <Row>
              {queueStatus && <QueueStatus status={queueStatus} />}
              <CountBadge count={unread} />
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default ConversationRow;
