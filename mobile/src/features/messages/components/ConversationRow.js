import { isBlank } from '@takkyu/core/common/text.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import CountBadge from '../../../components/CountBadge';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { useTheme } from '../../../theme/theme';
import { selectDraft } from '../messagesSlice';
import { useMessageDates } from '../useMessageDates';
import QueueStatus from './QueueStatus';

/** The draft, or else the last message, on one line. */
const usePreview = ({ player, lastMessageText, lastSenderId }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const draftText = useSelector((state) => selectDraft(state, player.id));
  const senderPrefix = lastSenderId === userId ? t('messages.ownPrefix') : '';
  const preview = isBlank(draftText)
    ? senderPrefix + (lastMessageText ?? '')
    : t('messages.draftPrefix') + draftText;
  return preview.replace(/\s+/g, ' ');
};

const ConversationRow = ({ conversation, onPress }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatTimeOrDay } = useMessageDates();
  const { player, unread, lastMessageAt, queueStatus } = conversation;
  const name = useFormat().formatName(player.displayName);
  const preview = usePreview(conversation);
  const time = formatTimeOrDay(lastMessageAt);
  const labelParts = [
    unread > 0 ? t('common.labelWithUnread', { label: name, count: unread }) : name,
    queueStatus && t(`messages.statuses.${queueStatus}`),
    preview,
    time,
  ];

  const status = (
    <Column>
      {queueStatus ? (
        <QueueStatus status={queueStatus} />
      ) : (
        <AppText variant="caption" color="secondary">
          {time}
        </AppText>
      )}
    </Column>
  );

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      highlighted={unread > 0}
      onPress={onPress}
    >
      <Row gap="md">
        {!hasLargeText && <Avatar name={name} photoUrl={player.photoUrl} size={46} />}
        <Column fill>
          <Row spread>
            <AppText variant="strong" numberOfLines={hasLargeText ? 2 : 1}>
              {name}
            </AppText>
            {!hasLargeText && status}
          </Row>
          <Row spread>
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {preview}
            </AppText>
            <CountBadge count={unread} />
          </Row>
          {hasLargeText && status}
        </Column>
      </Row>
    </Card>
  );
};

export default ConversationRow;
