import { MAX_FARE_PESEWAS, MIN_FARE_PESEWAS } from './limits.js';

const PESEWAS_PER_CEDI = 100;
const CURRENCY_PATTERN = /^(gh[sc₵¢]?|[₵¢])|(gh[sc₵¢]?|₵|cedis?)$/gi;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

export function toPesewas(amount) {
  return Math.round(amount * PESEWAS_PER_CEDI);
}

export function toCedis(amountPesewas) {
  return amountPesewas / PESEWAS_PER_CEDI;
}

/** Formats an amount in GHS without its currency: "9.50". */
export function formatAmount(amount) {
  return amount.toFixed(2);
}

/** Formats an amount in GHS with its currency: "GHS 9.50". */
export function formatFare(amount) {
  return `GHS ${formatAmount(amount)}`;
}

/**
 * Parses a typed fare. Returns `{ amount }` in GHS, or `{ errorCode }`, which is `empty`,
 * `not_a_number`, `too_many_decimals` or `out_of_range`.
 */
export function parseFareAmount(text) {
  const decimalText = text.trim().replace(CURRENCY_PATTERN, '').trim().replace(',', '.');
  if (decimalText === '') return { errorCode: 'empty' };
  if (!DECIMAL_PATTERN.test(decimalText)) return { errorCode: 'not_a_number' };

  const [, fractionDigits = ''] = decimalText.split('.');
  if (fractionDigits.length > 2) return { errorCode: 'too_many_decimals' };

  const amountPesewas = toPesewas(Number(decimalText));
  if (amountPesewas < MIN_FARE_PESEWAS || amountPesewas > MAX_FARE_PESEWAS) {
    return { errorCode: 'out_of_range' };
  }
  return { amount: toCedis(amountPesewas) };
}
