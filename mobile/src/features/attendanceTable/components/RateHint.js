import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/tokens';

/** Explains the rate. It follows `scrollX`, so it stays in view while the columns scroll. */
const RateHint = ({ scrollX }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Animated.View style={[styles.hint, { width, transform: [{ translateX: scrollX }] }]}>
      <AppText variant="caption" color="secondary">
        {t('attendanceTable.rateHint')}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default RateHint;
