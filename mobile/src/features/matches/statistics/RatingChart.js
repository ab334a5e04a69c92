import { INITIAL_RATING } from '@takkyu/core/matches/ratings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import { formatDifference } from '../figures';

const HEIGHT = 96;
const INSET = 6;
// A smaller range would draw one match as a steep climb.
const MIN_RANGE = 60;

const plotRatings = (ratings, width) => {
  const [min, max] = [Math.min(...ratings), Math.max(...ratings)];
  const scale = (HEIGHT - 2 * INSET) / Math.max(max - min, MIN_RANGE);
  return ratings.map((rating, index) => ({
    x: INSET + (index * (width - 2 * INSET)) / (ratings.length - 1),
    y: HEIGHT / 2 - (rating - (min + max) / 2) * scale,
  }));
};

/** One of a record's `ratings`, as a line over the days played. */
const RatingChart = ({ trend: { teamName, rating, startRating, days } }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = plotRatings([startRating, ...days.map((day) => day.rating)], width);
  const startY = points[0].y;

  return (
    <Card>
      <SectionLabel>{joinParts(t('records.rating'), teamName)}</SectionLabel>
      <Row wrap accessible>
        <AppText variant="figure" color="accentText">
          {rating}
        </AppText>
        <AppText variant="detail" color="secondary">
          {t('records.ratingChange', {
            change: formatDifference(rating - startRating),
            day: formatDay(days[0].date),
          })}
        </AppText>
      </Row>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={startY}
            y2={startY}
            stroke={colors.inputBorder}
            strokeDasharray="4 4"
          />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={5} fill={colors.accentText} />
        </Svg>
      </View>
      <AppText variant="caption" color="secondary">
        {t('records.ratingHint', { rating: INITIAL_RATING })}
      </AppText>
    </Card>
  );
};

export default RatingChart;
