import { MAX_FARE_CHANGE_PERCENT, MIN_FARE_CHANGE_PERCENT } from '@trofare/common/limits.js';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { useNow } from '../../../hooks/useNow';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { DateField } from '../components/DateField';
import { FormScreen } from '../components/FormScreen';
import { useRecordSave } from '../hooks/useRecordWrites';
import { formatDateInput, parseDate } from '../parsers/date';
import { parsePercent } from '../parsers/percent';

// The decimal keypad on iOS has no minus sign.
const SIGN_OPTIONS = [
  { value: 1, label: 'Up', icon: 'trending-up' },
  { value: -1, label: 'Down', icon: 'trending-down' },
];
const DUPLICATE_ERROR = { name: 'dateText', message: 'This date already has a fare change' };

function validatePercent(text, sign) {
  const percent = parsePercent(text);
  if (!percent) return 'Enter a percentage, like 15 or 12.5';

  const maxPercent = sign > 0 ? MAX_FARE_CHANGE_PERCENT : -MIN_FARE_CHANGE_PERCENT;
  return percent <= maxPercent || `Enter at most ${maxPercent}%`;
}

export function FareChangeFormScreen() {
  const now = useNow();
  const saveFareChange = useRecordSave('fareChange', 'Fare change saved');
  const screenForm = useScreenForm({
    defaultValues: { sign: 1, percentText: '', dateText: formatDateInput(now) },
    saveValues: ({ sign, percentText, dateText }) =>
      saveFareChange({
        percent: sign * parsePercent(percentText),
        effectiveDate: parseDate(dateText),
      }),
    getFieldError: ({ code }) => code === 'fare_change_exists' && DUPLICATE_ERROR,
  });
  const { control, getValues } = screenForm.form;

  return (
    <FormScreen noun="fare change" screenForm={screenForm}>
      <Card>
        <ChoiceField control={control} name="sign" label="Fares go" options={SIGN_OPTIONS} />
        <TextField
          control={control}
          name="percentText"
          label="Percentage"
          icon="percent-outline"
          placeholder="As announced"
          inputMode="decimal"
          validate={(text) => validatePercent(text, getValues('sign'))}
        />
        <DateField control={control} name="dateText" label="Start date" />
      </Card>
      <Notice
        tone="primary"
        icon="information-outline"
        title="Riders see a notice for 7 days"
        message="Fares still come from what riders pay. Older ones are marked “before fare change”."
      />
    </FormScreen>
  );
}
