import { getQueueStep, QUEUE_LEVELS } from '@trofare/common/queues.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme';
import { QUEUE_LEVEL_TONES } from '../utils/labels';

export function QueueBars({ level, height = 13 }) {
  const backgroundColor = useTheme().colors.tones[QUEUE_LEVEL_TONES[level]].text;
  const width = height / 4;

  return (
    <View aria-hidden style={[styles.bars, { gap: width / 2 }]}>
      {QUEUE_LEVELS.map((barLevel, step) => (
        <View
          key={barLevel}
          style={[
            {
              width,
              height: (height * (step + 1.5)) / 4.5,
              borderRadius: width / 2.5,
              backgroundColor,
            },
            step > getQueueStep(level) && styles.unfilled,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  unfilled: { opacity: 0.22 },
});
