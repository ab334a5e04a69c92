import { useNavigation } from '@react-navigation/native';
import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import EventExpenseCard from '../../fees/components/EventExpenseCard';
import { useMatchRecording } from '../useMatchRecording';
import AttendanceCard from './AttendanceCard';
import DetailPlaceholder from './DetailPlaceholder';
import EventSummaryCard from './EventSummaryCard';
import OrganiserActions from './OrganiserActions';
import OwnAnswer from './OwnAnswer';

// A longer note follows the answer buttons, which it would push off the first screen.
const MAX_SUMMARY_NOTE_LENGTH = 80;

/** The body of Event detail. `event` is a list row, without a roster, until `query` has loaded. */
const EventSections = ({ event, query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUpcoming, openMatchEditor } = useMatchRecording();
  const { id: eventId, teamId, attendanceEnabled, cancelledAt } = event;
  const hasDetail = Boolean(event.roster);
  const hasLongNote = event.note.length > MAX_SUMMARY_NOTE_LENGTH;
  // A member's card is only their own fee, so it precedes the roster. A fee manager's is a list.
  const isFeeManager = handlesFees(event.role);
  const expenseCard = hasDetail && <EventExpenseCard event={event} />;

  return (
    <>
      <EventSummaryCard event={event} showsNote={!hasLongNote} />
      {attendanceEnabled && !cancelledAt && <OwnAnswer event={event} />}
      {hasLongNote && (
        <Card>
          <SectionLabel>{t('schedule.editor.note')}</SectionLabel>
          <AppText selectable>{event.note}</AppText>
        </Card>
      )}
      {!isFeeManager && expenseCard}
      {attendanceEnabled && <AttendanceCard event={event} />}
      {isFeeManager && expenseCard}
      {!hasDetail && <DetailPlaceholder query={query} />}
      <Column>
        {isUpcoming(event) && !cancelledAt && (
          <SettingsRow
            icon="table-tennis"
            title={t('schedule.recordMatch')}
            onPress={() => openMatchEditor(event)}
          />
        )}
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
