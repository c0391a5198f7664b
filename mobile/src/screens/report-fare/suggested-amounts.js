import { MAX_FARE_PESEWAS, MIN_FARE_PESEWAS } from '@trofare/common/limits.js';
import { toCedis, toPesewas } from '@trofare/common/money.js';

const CITY_STEP_PESEWAS = 50;
const INTERCITY_STEP_PESEWAS = 500;
const INTERCITY_FARE_PESEWAS = 4000;

/** Returns one step below `currentFare`, the fare itself and two steps above, since fares mostly rise. */
export function listSuggestedAmounts(currentFare) {
  const farePesewas = toPesewas(currentFare);
  const stepPesewas =
    farePesewas >= INTERCITY_FARE_PESEWAS ? INTERCITY_STEP_PESEWAS : CITY_STEP_PESEWAS;
  const lowerPesewas = (Math.ceil(farePesewas / stepPesewas) - 1) * stepPesewas;
  const higherPesewas = (Math.floor(farePesewas / stepPesewas) + 1) * stepPesewas;

  return [lowerPesewas, farePesewas, higherPesewas, higherPesewas + stepPesewas]
    .filter(
      (amountPesewas) => amountPesewas >= MIN_FARE_PESEWAS && amountPesewas <= MAX_FARE_PESEWAS,
    )
    .map(toCedis);
}
