import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { useServices } from '../hooks/useServices';
import { radius, spacing, useTheme } from '../styles/theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Tile({ option: { label, tone, symbol }, isSelected, onPress }) {
  const { text, tint } = useTheme().colors.tones[tone];
  const isLargeText = useLargeText();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.fullWidth,
        { backgroundColor: tint, borderColor: isSelected ? text : tint },
      ]}
    >
      <View style={styles.symbol}>{symbol}</View>
      <Text variant="bodyStrong" tone={tone}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="check-circle" tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

/** A form's required choice among large tiles. An option is `{ value, label, tone, symbol }`. */
export function TileField({ control, name, label, options, requiredMessage }) {
  const { haptics } = useServices().device;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });

  function selectValue(value) {
    haptics.playSelection();
    field.onChange(value);
  }

  return (
    <Field errorMessage={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapped style={styles.grid}>
        {options.map((option) => (
          <Tile
            key={option.value}
            option={option}
            isSelected={option.value === field.value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  fullWidth: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  symbol: { minHeight: 26, justifyContent: 'center' },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
