import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { DAY_OPTIONS } from './service-days';

const FIRST_ROW_DAY_COUNT = 4;

export function DaysField({ control }) {
  const {
    field: { value: days, onChange },
    fieldState: { error },
  } = useController({ control, name: 'days', rules: { required: 'Choose at least one day' } });

  function toggleDay(day) {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  function renderDay({ day, name, abbreviation }) {
    return (
      <Chip
        key={day}
        role="checkbox"
        label={abbreviation}
        aria-label={name}
        isFlexible
        isSelected={days.includes(day)}
        onPress={() => toggleDay(day)}
      />
    );
  }

  return (
    <Field label="Runs on" errorMessage={error?.message}>
      <Row gap="xs" isWrapped>
        {DAY_OPTIONS.slice(0, FIRST_ROW_DAY_COUNT).map(renderDay)}
      </Row>
      <Row gap="xs">{DAY_OPTIONS.slice(FIRST_ROW_DAY_COUNT).map(renderDay)}</Row>
    </Field>
  );
}
