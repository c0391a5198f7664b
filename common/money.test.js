import fc from 'fast-check';
import { formatFare, parseFareAmount, toCedis, toPesewas } from './money.js';

const pesewasArbitrary = fc.integer({ min: 50, max: 20_000 });

describe('toPesewas', () => {
  it('is the inverse of toCedis', () => {
    fc.assert(
      fc.property(pesewasArbitrary, (amountPesewas) => {
        expect(toPesewas(toCedis(amountPesewas))).toBe(amountPesewas);
      }),
    );
  });
});

describe('formatFare', () => {
  it('shows 2 decimal places after the currency', () => {
    expect(formatFare(9.5)).toBe('GHS 9.50');
  });
});

describe('parseFareAmount', () => {
  it.each([
    ['6', 6],
    ['6.', 6],
    ['6.5', 6.5],
    ['6,50', 6.5],
    ['.50', 0.5],
    ['200.00', 200],
    ['  6.50 ', 6.5],
    ['GHS 6.50', 6.5],
    ['₵6.50', 6.5],
    ['GH₵ 6', 6],
    ['gh¢6', 6],
    ['6ghc', 6],
    ['6 Cedis', 6],
    ['6gh', 6],
    ['6₵', 6],
    ['6 GH₵', 6],
  ])('parses %p as %d', (text, amount) => {
    expect(parseFareAmount(text)).toEqual({ amount });
  });

  it.each([
    ['', 'empty'],
    [' GHS ', 'empty'],
    ['1e2', 'not_a_number'],
    ['-6', 'not_a_number'],
    ['6 50', 'not_a_number'],
    ['6.5.0', 'not_a_number'],
    ['.', 'not_a_number'],
    ['50p', 'not_a_number'],
    ['6.505', 'too_many_decimals'],
    ['1,000', 'too_many_decimals'],
    ['0.49', 'out_of_range'],
    ['200.01', 'out_of_range'],
  ])('rejects %p as %s', (text, errorCode) => {
    expect(parseFareAmount(text)).toEqual({ errorCode });
  });

  it('parses every formatted fare', () => {
    fc.assert(
      fc.property(pesewasArbitrary.map(toCedis), (amount) => {
        expect(parseFareAmount(formatFare(amount))).toEqual({ amount });
      }),
    );
  });
});
