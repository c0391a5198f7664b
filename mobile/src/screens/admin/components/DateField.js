import { useWatch } from 'react-hook-form';
import { Column } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { formatDate } from '../../../utils/dates';
import { parseDate } from '../parsers/date';

/** A typed date. It is repeated in words, so that a swapped day and month is noticed. */
export function DateField({ control, name, label, isOptional }) {
  const date = parseDate(useWatch({ control, name }));

  function validateDate(text) {
    if (isOptional && text.trim() === '') return true;
    return parseDate(text) !== null || 'Enter the day, month and year, like 28/05/2026';
  }

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name={name}
        label={label}
        icon="calendar-blank-outline"
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        validate={validateDate}
      />
      {date ? <Caption>{formatDate(date, 'EEEE d MMMM yyyy')}</Caption> : null}
    </Column>
  );
}
