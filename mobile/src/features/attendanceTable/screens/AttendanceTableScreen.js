import { getMonthStart, toLocalDay } from '@takkyu/core/common/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getAttendanceCsv } from '../../../api/attendanceTable';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SelectChip from '../../../components/SelectChip';
import { useShareCsv } from '../../../components/useShareCsv';
import { spacing } from '../../../theme/tokens';
import MonthStepper from '../../schedule/calendar/MonthStepper';
import RefusedAnswerNotice from '../../schedule/components/RefusedAnswerNotice';
import NoTeamState from '../../teams/components/NoTeamState';
import { useTeams } from '../../teams/queries';
import { toTeamOption } from '../../teams/teamOptions';
import MonthAttendance from '../components/MonthAttendance';

/** `route.params` may have a `teamId`, and a `month` as YYYY-MM or any day of it. */
const AttendanceTableScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState(params.teamId);
  const [month, setMonth] = useState(() => getMonthStart(params.month ?? toLocalDay(Date.now())));
  const teamsQuery = useTeams();
  const teams = teamsQuery.data ?? [];
  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  const { shareCsv, isPending } = useShareCsv((api, language) =>
    getAttendanceCsv(api, team.id, { month, language }),
  );

  return (
    <Screen>
      <Header title={t('attendanceTable.title')} subtitle={teams.length === 1 && team.name}>
        {team && (
          <Button
            small
            variant="secondary"
            icon="export-variant"
            label={t('attendanceTable.csv')}
            aria-label={t('attendanceTable.exportCsv')}
            busy={isPending}
            onPress={() => shareCsv(t('attendanceTable.fileName', { month: month.slice(0, 7) }))}
          />
        )}
      </Header>
      {teams.length > 1 && (
        <Row style={styles.teamRow}>
          <SelectChip
            label={t('teams.team')}
            options={teams.map(toTeamOption)}
            value={team.id}
            onChange={setTeamId}
          />
        </Row>
      )}
      {team ? (
        <>
          <MonthStepper month={month} onChange={setMonth} />
          <RefusedAnswerNotice />
          <MonthAttendance key={`${team.id}/${month}`} team={team} month={month} />
        </>
      ) : (
        <ScrollBody>
          <QueryState query={teamsQuery}>{() => <NoTeamState />}</QueryState>
        </ScrollBody>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  teamRow: { paddingHorizontal: spacing.lg },
});

export default AttendanceTableScreen;
