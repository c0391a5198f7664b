import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { Chip } from './Chip';
import { Field } from './Field';
import { Column, Row } from './Layout';

/** One of `options`, each `{ value, label, icon? }`. */
export function ChoiceField({ control, name, label, options }) {
  const isLargeText = useLargeText();
  const { value: selectedValue, onChange } = useController({ control, name }).field;

  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapped>
        {options.map(({ value, ...chipProps }) => (
          <Column key={value} style={[styles.option, !isLargeText && styles.equalWidth]}>
            <Chip
              {...chipProps}
              isFlexible
              isSelected={value === selectedValue}
              onPress={() => onChange(value)}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 }, equalWidth: { flexBasis: 0 } });
