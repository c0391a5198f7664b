import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { describeWriteResult } from '../utils/write-messages';

/** Announces each pending write, with its points, when the server accepts it. */
export function OutboxDeliveryObserver() {
  const { outbox } = useServices();
  const { showToast } = useToast();

  useEffect(
    () =>
      outbox.onDelivery((result) =>
        showToast(describeWriteResult(result, 'What you saved offline has gone out.')),
      ),
    [outbox, showToast],
  );
  return null;
}
