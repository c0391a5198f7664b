import { MAX_FARE_PESEWAS, MIN_FARE_PESEWAS } from '@trofare/common/limits.js';
import { formatAmount, formatFare, parseFareAmount, toCedis } from '@trofare/common/money.js';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing, typography, useTheme } from '../../../styles/theme';
import { listSuggestedAmounts } from '../suggested-amounts';

const AMOUNT_ERROR_MESSAGES = {
  empty: 'Enter what you paid',
  not_a_number: 'Enter the fare in figures, like 6.50',
  too_many_decimals: 'Use at most 2 figures after the point, like 6.50',
  out_of_range: `Enter a fare between ${formatFare(toCedis(MIN_FARE_PESEWAS))} and ${formatAmount(toCedis(MAX_FARE_PESEWAS))}`,
};

function validateAmount(text) {
  return AMOUNT_ERROR_MESSAGES[parseFareAmount(text).errorCode] ?? true;
}

export function AmountField({ control, currentFare }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amountText', rules: { validate: validateAmount } });

  return (
    <>
      <Field errorMessage={error?.message}>
        <Row gap="sm" style={[styles.frame, error && styles.invalidFrame]}>
          <Text aria-hidden variant="heading" color="textSecondary">
            GHS
          </Text>
          <TextInput
            ref={ref}
            aria-label="Amount paid in GHS"
            value={value}
            onChangeText={onChange}
            placeholder="Amount"
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            inputMode="decimal"
            autoFocus={!currentFare}
            maxFontSizeMultiplier={1.2}
            style={[styles.input, value === '' && styles.emptyInput]}
          />
        </Row>
      </Field>
      {currentFare ? (
        <Row role="radiogroup" gap="sm" isWrapped>
          {listSuggestedAmounts(currentFare).map((amount) => (
            <Chip
              key={amount}
              label={formatAmount(amount)}
              isFlexible
              isSelected={parseFareAmount(value).amount === amount}
              onPress={() => onChange(formatAmount(amount))}
            />
          ))}
        </Row>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.control,
  },
  invalidFrame: { borderColor: colors.danger },
  input: {
    ...typography.numberHero,
    flex: 1,
    minWidth: 0,
    minHeight: 80,
    paddingVertical: 0,
    color: colors.text,
  },
  emptyInput: {
    ...typography.input,
    fontSize: typography.heading.fontSize,
    lineHeight: undefined,
    letterSpacing: 0,
  },
}));
