import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { DAY_OPTIONS } from './service-days';

export function DaysField({ control }) {
  const {
    field: { value: days, onChange },
    fieldState: { error },
  } = useController({ control, name: 'days', rules: { required: 'Choose at least one day' } });

  function toggleDay(day) {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <Field label="Runs on" errorMessage={error?.message}>
      <Row gap="sm" isWrapped>
        {DAY_OPTIONS.map(({ day, name, abbreviation }) => (
          <Chip
            key={day}
            role="checkbox"
            label={abbreviation}
            aria-label={name}
            isSelected={days.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </Row>
    </Field>
  );
}
