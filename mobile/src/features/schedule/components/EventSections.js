import { useNavigation } from '@react-navigation/native';
import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import SettingsRow from '../../../components/SettingsRow';
import EventExpenseCard from '../../fees/components/EventExpenseCard';
import AttendanceCard from './AttendanceCard';
import DetailPlaceholder from './DetailPlaceholder';
import EventSummaryCard from './EventSummaryCard';
import OrganiserActions from './OrganiserActions';
import OwnAnswer from './OwnAnswer';

/** The body of Event detail. `event` is a list row, without a roster, until `query` has loaded. */
const EventSections = ({ event, query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, teamId, attendanceEnabled, cancelledAt } = event;
  const hasDetail = Boolean(event.roster);
  // A member's card is only their own fee, so it precedes the roster. A fee manager's is a list.
  const isFeeManager = handlesFees(event.role);
  const expenseCard = hasDetail && <EventExpenseCard event={event} />;

  return (
    <>
      <EventSummaryCard event={event} />
      {attendanceEnabled && !cancelledAt && <OwnAnswer event={event} />}
      {!isFeeManager && expenseCard}
      {attendanceEnabled && <AttendanceCard event={event} />}
      {isFeeManager && expenseCard}
      {!hasDetail && <DetailPlaceholder query={query} />}
      <Column>
        {teamId && !cancelledAt && (
          <SettingsRow
            icon="table-large"
            title={t('schedule.league')}
            onPress={() => navigation.navigate('Leagues', { teamId, eventId })}
          />
        )}
        {hasDetail && canEditEvents(event) && <OrganiserActions event={event} />}
      </Column>
    </>
  );
};

export default EventSections;
