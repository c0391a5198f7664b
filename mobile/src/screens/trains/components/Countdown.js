import { formatCountdown } from '@trofare/common/departures.js';
import { formatCount } from '@trofare/common/format.js';
import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import { Caption, Text } from '../../../components/Text';
import { useDeviceTime } from '../../../hooks/useDeviceTime';

/** The countdown for a screen reader, which would be interrupted by a label that changes each second. */
export function describeCountdown(departsAt, now) {
  const totalMinutes = Math.ceil((departsAt - now) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutesText = formatCount(totalMinutes % 60, 'minute');
  return hours > 0
    ? `leaves in ${formatCount(hours, 'hour')} ${minutesText}`
    : `leaves in ${minutesText}`;
}

/** Owns its clock, so that nothing else renders each second. */
export function Countdown({
  departsAt,
  variant = 'number',
  color = 'text',
  unitColor = 'textSecondary',
}) {
  const { text, unit } = formatCountdown(departsAt - useDeviceTime(SECOND_MS));
  return (
    <>
      <Text variant={variant} color={color}>
        {text}
      </Text>
      <Caption color={unitColor}>{unit}</Caption>
    </>
  );
}
