import { useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useEntranceAnimation } from '../../../hooks/useEntranceAnimation';
import { createStylesHook, radius, shadows, sizes, spacing } from '../../../styles/theme';
import { LEVEL_APPEARANCES } from '../../../utils/labels';
import { ConfettiRing } from './ConfettiRing';

const MEDAL_SIZE = 52;

/** Sits between the back button and the points toast, and lets every touch through. */
export function LevelUpBanner({ level }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + sizes.touchTarget;
  const entranceStyle = useEntranceAnimation(-spacing.xl);
  const { label, icon } = LEVEL_APPEARANCES[level];
  const title = `You are now a ${label}`;

  // Announced when the banner unmounts, so that it does not interrupt the points toast.
  useEffect(() => () => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View accessible role="status" style={[styles.banner, { top }, entranceStyle]}>
      <ConfettiRing>
        <View style={styles.medal}>
          <Icon name={icon} size={30} color="gold" />
        </View>
      </ConfettiRing>
      <Column isFlexible>
        <Text variant="label" tone="accent">
          Ayekoo!
        </Text>
        <Text variant="heading" tone="accent">
          {title}
        </Text>
      </Column>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    ...shadows.floating,
    position: 'absolute',
    insetInline: spacing.sm,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.gold,
  },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
}));
