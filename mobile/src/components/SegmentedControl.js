import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { createStylesHook, radius, spacing } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches a screen between the views in `options`, each `{ value, label }`. Drawn on the header. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices().device;

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.indicator} />}
            <Text variant="label" color={isSelected ? 'header' : 'onHeader'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sheet,
    backgroundColor: colors.headerControl,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  indicator: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.sheet - spacing.xs,
    backgroundColor: colors.white,
  },
}));
