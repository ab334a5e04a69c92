import { REGIONS } from '@takkyu/core/profile/regions.js';
import { PLAY_STYLES } from '@takkyu/core/profile/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export const useProfileLabels = () => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const formatPlayStyle = (playStyle) => playStyle && t(`profile.playStyles.${playStyle}`);
  const formatRegion = (region) => region && t(`regions.${region}`);

  return {
    formatPlayStyle,
    formatRegion,
    formatProfileSummary: ({ playStyle, region }) =>
      joinParts(formatPlayStyle(playStyle), formatRegion(region)),
    listPlayStyleOptions: () =>
      PLAY_STYLES.map((value) => ({ value, label: formatPlayStyle(value) })),
    listRegionOptions: () => REGIONS.map((value) => ({ value, label: formatRegion(value) })),
  };
};
