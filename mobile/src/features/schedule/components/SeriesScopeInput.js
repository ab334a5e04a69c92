import { useTranslation } from 'react-i18next';
import InputFrame from '../../../components/form/InputFrame';
import SegmentedControl from '../../../components/SegmentedControl';

/** `value` is true if saving and deleting also apply to the `laterCount` later events. */
const SeriesScopeInput = ({ laterCount, value, onChange }) => {
  const { t } = useTranslation();
  const label = t('schedule.series.scope');
  return (
    <InputFrame
      label={label}
      hint={value && t('schedule.series.andLaterHint', { count: laterCount })}
    >
      <SegmentedControl
        label={label}
        options={[
          { value: false, label: t('schedule.series.thisOne') },
          { value: true, label: t('schedule.series.andLater') },
        ]}
        value={value}
        onChange={onChange}
      />
    </InputFrame>
  );
};

export default SeriesScopeInput;
