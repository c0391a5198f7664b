import { View } from 'react-native';
import { createStylesHook, useTheme } from '../styles/theme';

const BLOCK_COUNT = 14;

export function WovenStripe({ height }) {
  const styles = useStyles();
  const { gold, green, red } = useTheme().colors;
  const blockStyles = [
    { flex: 3, backgroundColor: gold },
    { flex: 2, backgroundColor: green },
    { flex: 2, backgroundColor: red },
  ];

  return (
    <View aria-hidden style={[styles.stripe, { height }]}>
      {Array.from({ length: BLOCK_COUNT }, (_value, index) => (
        <View key={index} style={blockStyles[index % blockStyles.length]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stripe: { flexDirection: 'row', gap: 6, backgroundColor: colors.ink },
}));
