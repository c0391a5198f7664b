import { useState } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TimePicker } from '../../../components/TimePicker';

export function AlertTimeRow({ icon, title, time, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={
          <Text variant="number" color="primary">
            {time}
          </Text>
        }
        spokenValue={time}
        trailing={<Icon name="chevron-right" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={`${title} alert`}
          value={time}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
