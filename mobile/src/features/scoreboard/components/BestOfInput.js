import { BEST_OF_OPTIONS, getGamesToWin } from '@takkyu/core/scoreboard/score.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import SegmentedControl from '../../../components/SegmentedControl';

const BestOfInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const label = t('scoreboard.matchLength');
  return (
    <Column gap="xs">
      <Row spread>
        <SectionLabel>{label}</SectionLabel>
        <AppText variant="caption" color="secondary">
          {t('scoreboard.gamesToWin', { count: getGamesToWin(value) })}
        </AppText>
      </Row>
      <SegmentedControl
        label={label}
        options={BEST_OF_OPTIONS.map((count) => ({ value: count, label: String(count) }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
};

export default BestOfInput;
