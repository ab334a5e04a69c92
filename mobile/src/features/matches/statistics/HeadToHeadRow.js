import { isGuest } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import { useProfileLabels } from '../../profile/useProfileLabels';
import PlayerAvatar from '../components/PlayerAvatar';
import { useMatchLabels } from '../useMatchLabels';

const getRecordColor = ({ wins, losses }) => {
  if (wins === losses) return 'text';
  return wins > losses ? 'good' : 'bad';
};

const HeadToHeadRow = ({ row: { opponent, ...totals } }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const { formatWinsAndLosses } = useMatchLabels();
  const { formatPlayStyle } = useProfileLabels();
  return (
    <ListRow
      accessible
      leading={<PlayerAvatar player={opponent} />}
      title={formatName(opponent.displayName)}
      subtitle={joinParts(
        isGuest(opponent) && t('matches.guest'),
        formatPlayStyle(opponent.playStyle),
      )}
      trailing={
        <AppText variant="strong" color={getRecordColor(totals)}>
          {formatWinsAndLosses(totals)}
        </AppText>
      }
    />
  );
};

export default HeadToHeadRow;
