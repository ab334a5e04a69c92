import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import { useEvent } from '../../schedule/queries';
import LeaguePlaceholder from '../components/LeaguePlaceholder';
import LeagueSetupForm from '../setup/LeagueSetupForm';
import { getSetupValues } from '../setup/setupValues';

/** Starts leagues in `route.params.teamId`, from the attendees of `route.params.eventId` if given. */
const LeagueSetupScreen = ({ navigation, route }) => {
  const { teamId, eventId } = route.params;
  const id = useNewId();
  const today = useToday();
  const eventQuery = useEvent(eventId);

  const openLeagues = (created) =>
    created.length === 1
      ? navigation.replace('League', { leagueId: created[0].id })
      : navigation.popTo('Leagues', { teamId, eventId });

  if (eventId && !eventQuery.data) return <LeaguePlaceholder query={eventQuery} />;
  return (
    <LeagueSetupForm
      defaultValues={getSetupValues({ id, teamId, today, event: eventQuery.data })}
      onSuccess={openLeagues}
    />
  );
};

export default LeagueSetupScreen;
