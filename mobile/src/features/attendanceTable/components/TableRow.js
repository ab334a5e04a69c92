import { Animated, View } from 'react-native';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

/** `children` stay at the left edge. `renderCell(event, index)` runs for the mounted columns. */
const TableRow = ({ events, layout, renderCell, isHeading, style, children }) => {
  const styles = useStyles();
  const { scrollX, nameWidth, columnWidth, startIndex, endIndex } = layout;
  const background = isHeading ? styles.headingBackground : styles.background;
  const stickyStyle = {
    width: nameWidth,
    marginRight: startIndex * columnWidth,
    transform: [{ translateX: scrollX }],
  };

  return (
    <View style={[styles.row, background, style]}>
      <Animated.View style={[styles.stickyCell, background, stickyStyle]}>{children}</Animated.View>
      {events.slice(startIndex, endIndex).map((event, offset) => (
        <View key={event.id} style={{ width: columnWidth }}>
          {renderCell(event, startIndex + offset)}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  background: { backgroundColor: colors.card },
  headingBackground: { backgroundColor: colors.raised },
  stickyCell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
}));

export default TableRow;
