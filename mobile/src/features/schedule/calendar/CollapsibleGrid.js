import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { gridExpansionChanged } from '../scheduleSlice';
import DotCell from './DotCell';
import GridCard from './GridCard';
import MonthGrid from './MonthGrid';
import WeekStrip from './WeekStrip';

/** A compact month or week. The toggle is on its side, where it takes no height from the list. */
const CollapsibleGrid = ({ isExpanded, swipe, ...gridProps }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <GridCard swipe={swipe} style={styles.card}>
        {isExpanded ? (
          <MonthGrid {...gridProps} dayComponent={DotCell} />
        ) : (
          <WeekStrip {...gridProps} />
        )}
      </GridCard>
      <Touchable
        aria-label={isExpanded ? t('calendar.collapseGrid') : t('calendar.expandGrid')}
        onPress={() => dispatch(gridExpansionChanged(!isExpanded))}
      >
        <View style={styles.toggle}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
        </View>
      </Touchable>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  card: {
    flex: 1,
    marginRight: 0,
    marginBottom: 0,
    paddingHorizontal: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  // The page margin is part of the touch target.
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.lg,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.hairline,
    borderTopRightRadius: radii.md,
    borderBottomRightRadius: radii.md,
    backgroundColor: colors.card,
  },
}));

export default CollapsibleGrid;
