import { formatFare, toCedis } from '@trofare/common/money.js';
import { FareAmount } from '../../../components/FareAmount';
import { Column } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { useLargeText } from '../../../hooks/useLargeText';

const BOUND_TEXTS = { up_to: 'up to', at_least: 'at least' };

/** Returns "up to GHS 9.50", or null for an unknown fare. */
export function describeBoundedFare({ kind, amountPesewas }) {
  if (kind === 'unknown') return null;
  return [BOUND_TEXTS[kind], formatFare(toCedis(amountPesewas))].filter(Boolean).join(' ');
}

/** Shows the fare of a leg or an itinerary with its bound, and nothing when it is unknown. */
export function BoundedFare({ fare, variant, isStale }) {
  const isLargeText = useLargeText();
  if (fare.kind === 'unknown') return null;

  return (
    <Column accessible align={isLargeText ? 'flex-start' : 'flex-end'}>
      {fare.kind !== 'exact' && <Caption>{BOUND_TEXTS[fare.kind]}</Caption>}
      <FareAmount
        amount={toCedis(fare.amountPesewas)}
        variant={variant}
        isStale={isStale || fare.kind !== 'exact'}
      />
    </Column>
  );
}
