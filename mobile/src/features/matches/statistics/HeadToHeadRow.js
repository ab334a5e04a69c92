import { isGuest } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileLabels } from '../../profile/useProfileLabels';
import PlayerFigureRow from '../components/PlayerFigureRow';
import { useMatchLabels } from '../useMatchLabels';

const getRecordColor = ({ wins, losses }) => {
  if (wins === losses) return 'text';
  return wins > losses ? 'good' : 'bad';
};

const HeadToHeadRow = ({ row: { opponent, ...totals } }) => {
  const { t } = useTranslation();
  const { formatWinsAndLosses } = useMatchLabels();
  const { formatPlayStyle } = useProfileLabels();
  return (
    <View accessible>
      <PlayerFigureRow
        player={opponent}
        figure={formatWinsAndLosses(totals)}
        figureColor={getRecordColor(totals)}
        details={[isGuest(opponent) && t('matches.guest'), formatPlayStyle(opponent.playStyle)]}
      />
    </View>
  );
};

export default HeadToHeadRow;
