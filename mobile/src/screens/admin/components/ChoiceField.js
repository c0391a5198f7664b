import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';

/** One of `options`, each `{ value, label, icon? }`. */
export function ChoiceField({ control, name, label, options }) {
  const { value: selectedValue, onChange } = useController({ control, name }).field;

  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapped>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            isFlexible
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
