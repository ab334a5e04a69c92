import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { formatRankFigure } from '../figures';
import { useMatchLabels } from '../useMatchLabels';
import { useTeamName } from '../useTeamOptions';

/** Describes the rankings of `teamId` under `filter`, from `useRankings`. */
export const useRankingLabels = (teamId, { from, to, format, order }) => {
  const { t } = useTranslation();
  const { formatDay, formatRange, joinParts } = useFormat();
  const { formatWinsAndLosses } = useMatchLabels();
  const teamName = useTeamName(teamId);
  const description = joinParts(
    from && formatRange(formatDay(from), formatDay(to)),
    format && t(`matches.formats.${format}`),
    order === 'rating' && t('records.rating'),
    teamName,
  );

  const formatLine = (row) =>
    t('records.rankings.shareLine', {
      rank: row.rank,
      name: row.displayName,
      figure: formatRankFigure(row),
      record: formatWinsAndLosses(row),
    });

  return {
    teamName,
    description,
    formatShareText: (rows) =>
      [t('records.rankings.title'), description, ...rows.map(formatLine)].join('\n'),
  };
};
