import { useTranslation } from 'react-i18next';
import RankCard from '../components/RankCard';
import { formatDifference, formatRankFigure } from '../figures';
import { useMatchLabels } from '../useMatchLabels';

const RankRow = ({ row, onPress }) => {
  const { t } = useTranslation();
  const { formatWinsAndLosses } = useMatchLabels();
  const gameDifference = t('records.rankings.games', {
    count: Math.abs(row.gameDifference),
    difference: formatDifference(row.gameDifference),
  });
  return (
    <RankCard
      rank={row.rank}
      player={row}
      figure={formatRankFigure(row)}
      figureVariant="smallFigure"
      details={[formatWinsAndLosses(row), gameDifference]}
      onPress={onPress}
    />
  );
};

export default RankRow;
