import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../../components/PickerField';
import { TimePicker } from '../../../components/TimePicker';

const LABEL = 'Leaves at';
const INITIAL_PICKER_TIME = '06:00';

export function DepartTimeField({ control, validate }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'departTime',
    rules: { required: 'A time is needed here', validate },
  });

  return (
    <>
      <PickerField
        label={LABEL}
        icon="clock-outline"
        valueText={field.value}
        placeholder="Choose a time"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={LABEL}
          value={field.value || INITIAL_PICKER_TIME}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
