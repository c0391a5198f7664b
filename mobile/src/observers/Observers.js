import { AlertTapObserver } from './AlertTapObserver';
import { CommuteRoomObserver } from './CommuteRoomObserver';
import { ForegroundAlertObserver } from './ForegroundAlertObserver';
import { LocalAlertObserver } from './LocalAlertObserver';
import { OutboxDeliveryObserver } from './OutboxDeliveryObserver';
import { PostDraftObserver } from './PostDraftObserver';
import { WatchObserver } from './WatchObserver';
import { LevelUpObserver } from './level-up/LevelUpObserver';

/** An observer reacts to changes whichever screen is open. All stay mounted after onboarding. */
export function Observers() {
  return (
    <>
      <AlertTapObserver />
      <CommuteRoomObserver />
      <ForegroundAlertObserver />
      <LocalAlertObserver />
      <OutboxDeliveryObserver />
      <PostDraftObserver />
      <WatchObserver />
      <LevelUpObserver />
    </>
  );
}
