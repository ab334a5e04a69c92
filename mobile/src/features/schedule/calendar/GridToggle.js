import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { gridExpansionChanged } from '../scheduleSlice';

/** Switches the list view's calendar between a month and a week. */
const GridToggle = ({ isExpanded }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton
      icon={isExpanded ? 'arrow-collapse-vertical' : 'arrow-expand-vertical'}
      label={isExpanded ? t('calendar.collapseGrid') : t('calendar.expandGrid')}
      onPress={() => dispatch(gridExpansionChanged(!isExpanded))}
    />
  );
};

export default GridToggle;
