import { toLocalDate } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const DIRECTIONS = ['income', 'spending'];

/** Income and spending for each of `months`. A range too long for the card scrolls sideways. */
const MonthlyChart = ({ months }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen } = useFormat();
  const styles = useStyles();
  const maxAmount = Math.max(...months.flatMap(({ income, spending }) => [income, spending]));
  if (maxAmount === 0) return null;

  const getBarHeight = (amount) => Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * amount) / maxAmount);

  const renderMonth = ({ item }) => (
    <Column
      gap="xs"
      centered
      accessible
      role="img"
      aria-label={t('books.chart.month', {
        month: formatDay(item.month, 'yearMonth'),
        income: formatYen(item.income),
        spending: formatYen(item.spending),
      })}
    >
      <View style={styles.bars}>
        {DIRECTIONS.map((direction) => (
          <View
            key={direction}
            style={[
              styles.bar,
              item[direction] > 0 && styles[direction],
              { height: getBarHeight(item[direction]) },
            ]}
          />
        ))}
      </View>
      <AppText variant="cell" color="secondary">
        {toLocalDate(item.month).getMonth() + 1}
      </AppText>
    </Column>
  );

  return (
    <Card>
      <Row spread wrap>
        <SectionLabel>{t('books.chart.title')}</SectionLabel>
        <Row gap="md">
          {DIRECTIONS.map((direction) => (
            <Row key={direction} gap="xs">
              <View style={[styles.bar, styles[direction], styles.legendBar]} />
              <AppText variant="caption" color="secondary">
                {t(`books.${direction}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Row>
      <Column>
        <AppText variant="cell" color="secondary" aria-hidden>
          {formatYen(maxAmount)}
        </AppText>
        <Divider />
        <FlatList
          horizontal
          data={months}
          initialNumToRender={12}
          keyExtractor={({ month }) => month}
          renderItem={renderMonth}
          contentContainerStyle={styles.months}
        />
      </Column>
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  months: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 8, borderRadius: 2, backgroundColor: colors.inputBorder },
  legendBar: { height: 12 },
  income: { backgroundColor: colors.good },
  // Outlined, so that the two series differ by more than colour.
  spending: {
    borderWidth: 1.5,
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}));

export default MonthlyChart;
