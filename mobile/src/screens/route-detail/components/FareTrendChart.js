import { formatCount, joinCaption } from '@trofare/common/format.js';
import { formatAmount, formatFare } from '@trofare/common/money.js';
import { toEpochMs } from '@trofare/common/time.js';
import { useState } from 'react';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Column, Row } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { useTheme } from '../../../styles/theme';
import { countCalendarDays } from '../../../utils/dates';

const CHART_HEIGHT = 60;
const MARKER_RADIUS = 5;
const LOWEST_FARE_Y = 42;
// A change smaller than this fraction of the fare does not fill the chart's height.
const MIN_SCALE_FRACTION = 0.15;

function formatDayAge(date, now) {
  const dayCount = countCalendarDays(date, now);
  return dayCount <= 0 ? 'Today' : `${formatCount(dayCount, 'day')} ago`;
}

function calculatePoints(fareTrend, width) {
  const fares = fareTrend.map(({ fare }) => fare);
  const minFare = Math.min(...fares);
  const fareSpan = Math.max(Math.max(...fares) - minFare, minFare * MIN_SCALE_FRACTION);
  const startTime = toEpochMs(fareTrend[0].date);
  const timeSpan = toEpochMs(fareTrend.at(-1).date) - startTime;

  return fareTrend.map(({ date, fare }) => ({
    x: ((toEpochMs(date) - startTime) / timeSpan) * (width - MARKER_RADIUS),
    y: LOWEST_FARE_Y - ((fare - minFare) / fareSpan) * (LOWEST_FARE_Y - MARKER_RADIUS),
  }));
}

/** Draws the daily medians of `fareTrend`. One day alone is no trend, and draws nothing. */
export function FareTrendChart({ fareTrend, now }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  if (fareTrend.length < 2) return null;

  const points = calculatePoints(fareTrend, width);
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points.at(-1);
  const endpoints = [fareTrend[0], fareTrend.at(-1)];
  const summary = endpoints
    .map(({ date, fare }) => `${formatDayAge(date, now)} ${formatFare(fare)}`)
    .join(', ');

  return (
    <Column
      accessible
      role="img"
      aria-label={`Fare trend: ${summary}`}
      gap="xs"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polygon
          points={`0,${CHART_HEIGHT} ${linePoints} ${lastPoint.x},${CHART_HEIGHT}`}
          fill={colors.tones.primary.tint}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors.primary} />
      </Svg>
      <Row isSpread>
        {endpoints.map(({ date, fare }) => (
          <Caption key={date}>{joinCaption(formatDayAge(date, now), formatAmount(fare))}</Caption>
        ))}
      </Row>
    </Column>
  );
}
