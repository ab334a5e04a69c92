import { MATCH_FORMATS } from '@takkyu/core/matches/players.js';
import { RANKING_ORDERS } from '@takkyu/core/matches/rankings.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import SelectChip from '../../../components/SelectChip';

const MIN_MATCH_OPTIONS = [1, 3, 5, 10, 20];

export const DEFAULT_FILTERS = { order: 'winRate', format: null, minMatches: 1 };

const RankingFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <SelectChip
        label={t('records.rankings.order')}
        options={RANKING_ORDERS.map((value) => ({
          value,
          label: t(`records.rankings.orders.${value}`),
        }))}
        value={filters.order}
        onChange={(order) =>
          onChange({ ...filters, order, format: order === 'rating' ? 'singles' : null })
        }
      />
      {filters.order === 'winRate' && (
        <SelectChip
          label={t('matches.format')}
          options={[
            { value: null, label: t('records.rankings.allFormats') },
            ...MATCH_FORMATS.map((value) => ({ value, label: t(`matches.formats.${value}`) })),
          ]}
          value={filters.format}
          onChange={(format) => onChange({ ...filters, format })}
        />
      )}
      <SelectChip
        label={t('records.rankings.minMatches')}
        options={MIN_MATCH_OPTIONS.map((value) => ({
          value,
          label: t('records.rankings.atLeast', { min: value }),
        }))}
        value={filters.minMatches}
        onChange={(minMatches) => onChange({ ...filters, minMatches })}
      />
    </Row>
  );
};

export default RankingFilters;
