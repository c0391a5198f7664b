import { formatClockTime, HOUR_MS, MINUTE_MS, resolveClockTime } from '@trofare/common/time.js';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { TimePicker as ClockDial } from 'react-native-paper-dates';
import { Button } from './Button';
import { Sheet } from './Sheet';

// A screen reader cannot turn the dial, so it adjusts the time with these actions.
const ADJUSTMENTS = [
  { name: 'increment', label: 'A minute later', offsetMs: MINUTE_MS },
  { name: 'decrement', label: 'A minute earlier', offsetMs: -MINUTE_MS },
  { name: 'incrementHour', label: 'An hour later', offsetMs: HOUR_MS },
  { name: 'decrementHour', label: 'An hour earlier', offsetMs: -HOUR_MS },
];

function TimeControl({ time, onChange }) {
  const [focusedUnit, setFocusedUnit] = useState('hours');
  const [hours, minutes] = time.split(':').map(Number);

  function handleDialChange(dial) {
    onChange(formatClockTime(dial.hours * HOUR_MS + dial.minutes * MINUTE_MS));
    if (dial.focused) setFocusedUnit(dial.focused);
  }

  function adjustTime({ nativeEvent }) {
    const { offsetMs } = ADJUSTMENTS.find(({ name }) => name === nativeEvent.actionName);
    onChange(formatClockTime(resolveClockTime(time, 0) + offsetMs));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Time"
      aria-valuetext={time}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={adjustTime}
    >
      <View aria-hidden>
        <ClockDial
          use24HourClock
          inputType="picker"
          inputFontSize={48}
          focused={focusedUnit}
          hours={hours}
          minutes={minutes}
          onChange={handleDialChange}
          onFocusInput={setFocusedUnit}
        />
      </View>
    </View>
  );
}

/** A 24-hour clock sheet, rendered only while open. Save calls `onSelect('HH:mm')`, then `onClose`. */
export function TimePicker({ title, value, onSelect, onClose }) {
  const [time, setTime] = useState(value);

  function saveTime() {
    onSelect(time);
    onClose();
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Sheet title={title} footer={<Button label="Save" onPress={saveTime} />} onClose={onClose}>
        <TimeControl time={time} onChange={setTime} />
      </Sheet>
    </Modal>
  );
}
