import { Portal } from 'react-native-paper';
import { LevelUpBanner } from './components/LevelUpBanner';
import { useLevelUp } from './hooks/useLevelUp';

/** Shows the banner of a new level above whichever screen is open. */
export function LevelUpObserver() {
  const newLevel = useLevelUp();
  if (!newLevel) return null;

  return (
    <Portal>
      <LevelUpBanner level={newLevel} />
    </Portal>
  );
}
