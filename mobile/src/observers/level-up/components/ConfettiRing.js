import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../../styles/theme';

const PIECE_COUNT = 12;
const PIECE_LENGTH = 10;
const RING_RADIUS = 37;
const RING_SIZE = 2 * RING_RADIUS + PIECE_LENGTH;

/** Confetti that springs out from behind `children`. With reduced motion it is drawn at rest. */
export function ConfettiRing({ children }) {
  const { red, white, green } = useTheme().colors;
  const pieceColors = [red, white, green];
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      const toValue = -RING_RADIUS;
      if (isMotionReduced) translateY.setValue(toValue);
      else Animated.spring(translateY, { toValue, friction: 4, useNativeDriver: true }).start();
    });
  }, [translateY]);

  return (
    <View style={styles.ring}>
      {Array.from({ length: PIECE_COUNT }, (_value, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              backgroundColor: pieceColors[index % pieceColors.length],
              transform: [{ rotate: `${(360 * index) / PIECE_COUNT}deg` }, { translateY }],
            },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 4, height: PIECE_LENGTH, borderRadius: radius.pill },
});
