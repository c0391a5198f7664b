import { formatClockTime, HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

const LOCALE = 'en';

registerTranslation(LOCALE, en);

/** A 24-hour clock dialog, rendered only while open. Save calls `onSelect('HH:mm')`, then `onClose`. */
export function TimePicker({ title, value, onSelect, onClose }) {
  const [hours, minutes] = value.split(':').map(Number);

  function confirmTime(time) {
    onSelect(formatClockTime(time.hours * HOUR_MS + time.minutes * MINUTE_MS));
    onClose();
  }

  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={LOCALE}
      label={title}
      confirmLabel="Save"
      animationType="fade"
      hours={hours}
      minutes={minutes}
      onConfirm={confirmTime}
      onDismiss={onClose}
    />
  );
}
