import { PLAY_STYLES } from '@takkyu/core/profile/schemas.js';
import { useTranslation } from 'react-i18next';
import Highlights from './Highlights';
import SplitCard from './SplitCard';

const isStyleSplit = ({ key }) => PLAY_STYLES.includes(key);

/** Everything in a team's or a player's `analysis`, from `analyzeResults`. */
const Analysis = ({ analysis }) => {
  const { t } = useTranslation();
  return (
    <>
      <Highlights analysis={analysis} />
      <SplitCard
        title={t('records.bySituation')}
        splits={analysis.splits.filter((split) => !isStyleSplit(split))}
        emptyMessage={t('records.analysis.noOutsiders')}
      />
      <SplitCard
        title={t('records.byOpponentStyle')}
        splits={analysis.splits.filter(isStyleSplit)}
        emptyMessage={t('records.noOpponentStyles')}
      />
    </>
  );
};

export default Analysis;
