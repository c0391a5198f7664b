import { MAX_FARE_PESEWAS, MIN_FARE_PESEWAS } from '@trofare/common/limits.js';
import { formatAmount, formatFare, parseFareAmount, toCedis } from '@trofare/common/money.js';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing, typography, useTheme } from '../../../styles/theme';
import { listSuggestedAmounts } from '../suggested-amounts';

const PLACEHOLDER = 'Amount';
const MAX_FONT_SCALE = 1.2;
// Fits "GHS" at twice its size.
const CURRENCY_WIDTH = 80;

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
  const textStyle = value === '' ? styles.placeholderText : typography.numberHero;

  return (
    <>
      <Field errorMessage={error?.message}>
        <View style={[styles.frame, error && styles.invalidFrame]}>
          {/* An invisible copy of the centred text keeps "GHS" just before it. */}
          <Row aria-hidden gap="none" style={styles.underlay}>
            <Text variant="bodyStrong" color="textSecondary" align="right" style={styles.currency}>
              GHS
            </Text>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[textStyle, styles.invisible]}
            >
              {value || PLACEHOLDER}
            </Text>
          </Row>
          <TextInput
            ref={ref}
            aria-label="Amount paid in GHS"
            value={value}
            onChangeText={onChange}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            inputMode="decimal"
            autoFocus={!currentFare}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[textStyle, styles.input]}
          />
        </View>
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
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.control,
  },
  invalidFrame: { borderColor: colors.danger },
  underlay: {
    position: 'absolute',
    left: -CURRENCY_WIDTH / 2,
    right: 0,
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  currency: { width: CURRENCY_WIDTH, flexShrink: 0, paddingRight: spacing.sm },
  invisible: { opacity: 0 },
  input: {
    minHeight: 80,
    padding: 0,
    paddingLeft: CURRENCY_WIDTH / 2,
    textAlign: 'center',
    color: colors.text,
  },
  placeholderText: { ...typography.heading, fontFamily: typography.input.fontFamily },
}));
