import { formatAmount } from '@trofare/common/money.js';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

const CURRENCY_VARIANTS = {
  numberHero: 'bodyStrong',
  numberLarge: 'bodyStrong',
  number: 'captionStrong',
  numberSmall: 'captionStrong',
};

/** Shows `amount`, in GHS, as one text. `variant` is one of the number variants. */
export function FareAmount({ amount, variant = 'number', isStale }) {
  return (
    <Text variant={variant} color={isStale ? 'textSecondary' : 'text'}>
      <Text variant={CURRENCY_VARIANTS[variant]} color="textSecondary" style={styles.currency}>
        {'GHS '}
      </Text>
      {formatAmount(amount)}
    </Text>
  );
}

// On Android a nested text's own line height would apply to the whole line and clip the number.
const styles = StyleSheet.create({ currency: { letterSpacing: 0, lineHeight: undefined } });
