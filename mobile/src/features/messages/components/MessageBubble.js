import { toLocalTime } from '@takkyu/core/common/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { applyOpacity, radii, spacing } from '../../../theme/tokens';
import { useMessageDates } from '../useMessageDates';
import FailedMessageActions from './FailedMessageActions';
import QueueStatus from './QueueStatus';

const DaySeparator = ({ instant }) => {
  const { formatRelativeDay } = useMessageDates();
  return (
    <AppText role="heading" variant="caption" color="secondary" centered style={useStyles().day}>
      {formatRelativeDay(instant, 'weekdayMonthDay')}
    </AppText>
  );
};

const MessageBubble = ({ text, sentAt, isOwn, startsDay, outboxItem, canEdit }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const styles = useStyles();
  return (
    <View>
      {startsDay && <DaySeparator instant={sentAt} />}
      <View style={[styles.message, isOwn && styles.ownMessage]}>
        <View
          style={[styles.bubble, isOwn ? styles.own : styles.received, outboxItem && styles.queued]}
        >
          <AppText selectable color={isOwn ? 'onAccent' : 'text'}>
            {text}
          </AppText>
        </View>
        {outboxItem ? (
          <QueueStatus status={outboxItem.status} />
        ) : (
          <AppText variant="caption" color="secondary">
            {joinParts(toLocalTime(sentAt), isOwn && t('messages.statuses.sent'))}
          </AppText>
        )}
      </View>
      {outboxItem?.status === 'failed' && (
        <FailedMessageActions item={outboxItem} canEdit={canEdit} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  day: { paddingVertical: spacing.md },
  message: {
    width: hasLargeText ? '90%' : '82%',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.lg },
  received: { borderBottomLeftRadius: radii.xs, backgroundColor: colors.raised },
  own: { borderBottomRightRadius: radii.xs, backgroundColor: colors.accent },
  queued: { backgroundColor: applyOpacity(colors.accent, 0.7) },
}));

export default memo(MessageBubble);
