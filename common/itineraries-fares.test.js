import fc from 'fast-check';
import {
  calculateLegFare,
  calculateTotalFare,
  findCheapestItinerary,
  getUpperBoundPesewas,
} from './itineraries-fares.js';

const UNKNOWN_FARE = { kind: 'unknown', amountPesewas: null };
const createExactFare = (amountPesewas) => ({ kind: 'exact', amountPesewas });
const createUpToFare = (amountPesewas) => ({ kind: 'up_to', amountPesewas });
const createAtLeastFare = (amountPesewas) => ({ kind: 'at_least', amountPesewas });

describe('calculateLegFare', () => {
  it.each([
    ['madina', 'circle', 8.2, createExactFare(820)],
    ['legon', 'circle', 8.2, createUpToFare(820)],
    ['madina', 'legon', 8.2, createUpToFare(820)],
    ['madina', 'circle', null, UNKNOWN_FARE],
    ['madina', 'legon', null, UNKNOWN_FARE],
  ])(
    'prices %s to %s at a route fare of %p as %j',
    (fromStationId, toStationId, currentFare, expected) => {
      const route = { originStationId: 'madina', destStationId: 'circle', currentFare };

      expect(calculateLegFare({ fromStationId, toStationId }, route)).toEqual(expected);
    },
  );
});

describe('calculateTotalFare', () => {
  it.each([
    [
      'exact when every leg is exact',
      [createExactFare(1300), createExactFare(550)],
      createExactFare(1850),
    ],
    [
      'an upper bound with a partial leg',
      [createExactFare(1300), createUpToFare(550)],
      createUpToFare(1850),
    ],
    [
      'a lower bound with an unknown leg',
      [createExactFare(1300), UNKNOWN_FARE],
      createAtLeastFare(1300),
    ],
    [
      'a lower bound that omits partial legs',
      [createExactFare(1300), createUpToFare(550), UNKNOWN_FARE],
      createAtLeastFare(1300),
    ],
    ['unknown when neither bound holds', [createUpToFare(550), UNKNOWN_FARE], UNKNOWN_FARE],
    ['unknown when every leg is unknown', [UNKNOWN_FARE], UNKNOWN_FARE],
  ])('is %s', (_title, legFares, expected) => {
    expect(calculateTotalFare(legFares)).toEqual(expected);
  });

  it('has an upper bound equal to the sum of the upper bounds of its legs', () => {
    const amountArbitrary = fc.integer({ min: 50, max: 20_000 });
    const legFareArbitrary = fc.oneof(
      amountArbitrary.map(createExactFare),
      amountArbitrary.map(createUpToFare),
      fc.constant(UNKNOWN_FARE),
    );

    fc.assert(
      fc.property(legFareArbitrary, legFareArbitrary, (firstFare, secondFare) => {
        expect(getUpperBoundPesewas(calculateTotalFare([firstFare, secondFare]))).toBe(
          getUpperBoundPesewas(firstFare) + getUpperBoundPesewas(secondFare),
        );
      }),
    );
  });
});

describe('findCheapestItinerary', () => {
  it.each([
    ['the lowest exact fare', createExactFare(900), createExactFare(899)],
    ['an upper bound below an exact fare', createExactFare(900), createUpToFare(800)],
    ['an exact fare below a lower bound', createAtLeastFare(900), createExactFare(800)],
  ])('returns %s', (_title, otherFare, cheapestFare) => {
    expect(findCheapestItinerary([{ fare: otherFare }, { fare: cheapestFare }])).toEqual({
      fare: cheapestFare,
    });
  });

  it.each([
    ['there is one itinerary', [createExactFare(800)]],
    ['the fares are equal', [createExactFare(800), createExactFare(800)]],
    ['another fare is unknown', [createExactFare(800), UNKNOWN_FARE]],
    ['the lowest amount is a lower bound', [createExactFare(800), createAtLeastFare(100)]],
    ['another fare has only an upper bound', [createExactFare(800), createUpToFare(900)]],
  ])('returns null when %s', (_title, fares) => {
    expect(findCheapestItinerary(fares.map((fare) => ({ fare })))).toBeNull();
  });
});
