import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconDisc from '../../../components/IconDisc';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import { useAccount } from '../../../services/context';
import { selectScoredMatch } from '../scoredMatchSlice';
import { useMatchLabels } from '../useMatchLabels';
import Shortcut from './Shortcut';

/** The links above the matches of `teamId`, or above the personal ones if it is null. */
const MatchShortcuts = ({ teamId }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId } = useAccount();
  const { formatSide } = useMatchLabels();
  const { match: scoredMatch } = useSelector(selectScoredMatch);
  const openScoreboard = () =>
    scoredMatch ? navigate('Scoreboard') : navigate('ScoreboardSetup', { teamId });

  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        <Shortcut
          icon="scoreboard-outline"
          label={t('scoreboard.title')}
          onPress={openScoreboard}
        />
        {teamId && (
          <>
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
          </>
        )}
        <Shortcut
          icon="chart-bar"
          label={t('records.own')}
          onPress={() => navigate('PlayerRecord', { userId })}
        />
      </Row>
      {scoredMatch && (
        <Card highlighted onPress={openScoreboard}>
          <Row gap="md">
            <IconDisc icon="play" color="onAccent" background="accent" />
            <Column fill>
              <AppText variant="strong">{t('scoreboard.resume')}</AppText>
              <PhraseRow
                phrases={[
                  formatSide(scoredMatch, 'A'),
                  t('matches.versus'),
                  formatSide(scoredMatch, 'B'),
                ]}
                variant="detail"
                color="secondary"
                scaling="compact"
                numberOfLines={1}
              />
            </Column>
          </Row>
        </Card>
      )}
    </Column>
  );
};

export default MatchShortcuts;
