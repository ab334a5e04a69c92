import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import PlayerAvatar from '../components/PlayerAvatar';
import { formatDifference, formatRankFigure, useMatchLabels } from '../useMatchLabels';

const RankRow = ({ row, onPress }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatWinsAndLosses } = useMatchLabels();
  const { userId } = useAccount();
  const gameDifference = t('records.rankings.games', {
    count: Math.abs(row.gameDifference),
    difference: formatDifference(row.gameDifference),
  });
  return (
    <Card highlighted={row.userId === userId} onPress={onPress} style={styles.card}>
      <Row>
        <AppText variant="strong" color="secondary" centered scaling="compact" style={styles.rank}>
          {row.rank}
        </AppText>
        <PlayerAvatar player={row} />
        <Column fill>
          <AppText variant="strong" numberOfLines={2}>
            {row.displayName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinParts(formatWinsAndLosses(row), gameDifference)}
          </AppText>
        </Column>
        <AppText variant="smallFigure" color="accentText">
          {formatRankFigure(row)}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.sm },
  rank: { minWidth: 24 },
});

export default RankRow;
