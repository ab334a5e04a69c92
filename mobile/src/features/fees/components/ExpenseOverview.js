import { useNavigation } from '@react-navigation/native';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import SectionLabel from '../../../components/SectionLabel';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { formatEventTitle } from '../eventTitle';
import CollectionActions from './CollectionActions';
import ExpenseCard from './ExpenseCard';

const EventLink = ({ expense }) => {
  const { eventId, eventDate } = expense;
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('fees.openEvent')}
      onPress={() => navigation.navigate('EventDetail', { eventId }, { pop: true })}
      style={styles.eventLink}
    >
      <Icon name="calendar" size={20} color="accentText" />
      <Column fill>
        <AppText variant="label" scaling="compact" numberOfLines={1}>
          {joinParts(formatDay(eventDate), formatEventTitle(t, expense))}
        </AppText>
      </Column>
      <Chevron />
    </Touchable>
  );
};

/** Everything above the payment lines on Expense detail. */
const ExpenseOverview = ({ expense, onSelectAction }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamId, eventId, eventCancelled, paidCount, unpaid } = expense;
  const canManage = handlesFees(expense.role);

  return (
    <Column gap="sm">
      <ExpenseCard expense={expense} />
      {eventId && <EventLink expense={expense} />}
      {canManage && eventCancelled && paidCount > 0 && (
        <AppText variant="detail">{t('collection.cancellation.refundHint')}</AppText>
      )}
      {canManage && <CollectionActions expense={expense} onSelect={onSelectAction} />}
      {!canManage && unpaid && (
        <Button
          small
          variant="secondary"
          icon="cash-multiple"
          label={t('collection.member.ownTitle')}
          onPress={() => navigation.navigate('OwnBalance', { teamId }, { pop: true })}
        />
      )}
      {!canManage && (
        <SectionLabel style={styles.heading}>{t('fees.payment.ownHeading')}</SectionLabel>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  eventLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { marginTop: spacing.sm },
});

export default ExpenseOverview;
