import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook, radius, spacing } from '../styles/theme';

const TAB_ICONS = {
  Fares: 'cash-multiple',
  Queues: 'account-group',
  Trains: 'train',
  Feed: 'forum',
  Me: 'account',
};
// Five labels share the width, so they cannot double in size.
const MAX_LABEL_SCALE = 1.25;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedIndicator: { backgroundColor: colors.tones.primary.tint },
}));
