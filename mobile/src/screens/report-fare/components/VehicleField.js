import { VEHICLES } from '@trofare/common/fares.js';
import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { VEHICLE_APPEARANCES } from '../../../utils/labels';

export function VehicleField({ control }) {
  const { value, onChange } = useController({ control, name: 'vehicle' }).field;

  return (
    <Field label="Vehicle">
      <Row role="radiogroup" gap="sm">
        {VEHICLES.map((vehicle) => (
          <Column key={vehicle} isFlexible>
            <Chip
              {...VEHICLE_APPEARANCES[vehicle]}
              isFlexible
              isSelected={vehicle === value}
              onPress={() => onChange(vehicle)}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
