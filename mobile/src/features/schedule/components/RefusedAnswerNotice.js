import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Card from '../../../components/Card';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import IconButton from '../../../components/IconButton';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount, useOutboxItems } from '../../../services/context';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

/** Explains refused answers one at a time, each until dismissed. `eventId` limits it to one event. */
const RefusedAnswerNotice = ({ eventId }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatError } = useFormat();
  const { showError } = useFeedback();
  const { outbox } = useAccount();
  const isFocused = useIsFocused();
  const item = useOutboxItems('answer').find(
    ({ status, payload }) => status === 'failed' && (!eventId || payload.eventId === eventId),
  );
  // A screen lower in the stack would announce the same refusal a second time.
  if (!item || !isFocused) return null;

  const { answer, eventTitle, memberName } = item.payload;
  const values = {
    answer: t(`schedule.answers.${answer}`),
    eventTitle,
    memberName,
    reason: formatError(item.error),
  };
  return (
    <Card style={styles.card}>
      <ScrollView style={styles.message}>
        <ErrorText
          scaling="compact"
          message={
            memberName ? t('schedule.refused.member', values) : t('schedule.refused.own', values)
          }
        />
      </ScrollView>
      <IconButton
        icon="close"
        label={t('schedule.refused.dismiss')}
        onPress={() => outbox.discardItem(item).catch(showError)}
      />
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderColor: colors.bad,
  },
  // A long message in large text must not push its dismiss button off the screen.
  message: { flex: 1, maxHeight: 140 },
}));

export default RefusedAnswerNotice;
