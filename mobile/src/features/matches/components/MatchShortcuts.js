import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import { selectScoredMatch } from '../scoredMatchSlice';
import { useMatchLabels } from '../useMatchLabels';

const Shortcut = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
    <IconDisc icon={icon} color="text" />
    <AppText
      variant="caption"
      centered
      scaling="compact"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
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
      <Row style={styles.shortcuts}>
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
  shortcuts: { gap: 0 },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
});

export default MatchShortcuts;
