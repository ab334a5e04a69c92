import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { useAccount } from '../../../services/context';
import { selectScoredMatch } from '../scoredMatchSlice';
import { useMatchLabels } from '../useMatchLabels';

const Shortcut = (buttonProps) => (
  <Button small variant="secondary" style={styles.shortcut} {...buttonProps} />
);

/** The links above the matches of `teamId`, or above the personal ones if it is null. */
const MatchShortcuts = ({ teamId }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId } = useAccount();
  const { formatLineUp } = useMatchLabels();
  const { match: scoredMatch } = useSelector(selectScoredMatch);
  const openScoreboard = () =>
    scoredMatch ? navigate('Scoreboard') : navigate('ScoreboardSetup', { teamId });

  return (
    <Column gap="sm">
      {teamId && (
        <Row>
          <Shortcut
            icon="table-large"
            label={t('leagues.title')}
            onPress={() => navigate('Leagues', { teamId })}
          />
          <Shortcut
            icon="podium"
            label={t('records.rankings.link')}
            onPress={() => navigate('Rankings', { teamId })}
          />
        </Row>
      )}
      <Row>
        <Shortcut
          icon="scoreboard-outline"
          label={t('scoreboard.title')}
          onPress={openScoreboard}
        />
        <Shortcut
          icon="chart-bar"
          label={t('records.own')}
          onPress={() => navigate('PlayerRecord', { userId })}
        />
      </Row>
      {scoredMatch && (
        <Card highlighted onPress={openScoreboard}>
          <ListRow
            leading={<IconDisc icon="play" color="onAccent" background="accent" />}
            title={t('scoreboard.resume')}
            subtitle={formatLineUp(scoredMatch)}
          />
        </Card>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignSelf: 'stretch' },
});

export default MatchShortcuts;
