import { MATCH_FORMATS } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../../components/SegmentedControl';
import DateAndEventInput from './DateAndEventInput';
import { changeFormat } from './formValues';
import PlayersInput from './PlayersInput';

/** Every field of a match but its games. `onChange` receives the changed values. */
const MatchDetailsInput = ({ form, values, onChange }) => {
  const { t } = useTranslation();
  const { errors } = form.formState;
  return (
    <>
      <DateAndEventInput form={form} values={values} onChange={onChange} />
      <SegmentedControl
        label={t('matches.format')}
        options={MATCH_FORMATS.map((value) => ({ value, label: t(`matches.formats.${value}`) }))}
        value={values.format}
        onChange={(format) => onChange(changeFormat(values, format))}
      />
      <PlayersInput
        values={values}
        error={(errors.sideA ?? errors.sideB)?.message}
        onChange={onChange}
      />
    </>
  );
};

export default MatchDetailsInput;
