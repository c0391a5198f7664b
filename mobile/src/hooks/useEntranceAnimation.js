import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 220;

/** Returns a style that fades a view in and slides it by `offsetY` when it mounts. */
export function useEntranceAnimation(offsetY) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
  }, [progress]);

  // A new interpolation would rebuild the native animation's nodes on each render.
  return useMemo(() => {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
    return { opacity: progress, transform: [{ translateY }] };
  }, [progress, offsetY]);
}
