import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { useToast } from '../hooks/useToast';
import { createStylesHook, radius, shadows, sizes, spacing } from '../styles/theme';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar or a screen's footer.
const BOTTOM_OFFSET = 88;

function ToastSymbol({ toast: { badgeText, icon = 'check', isError } }) {
  if (isError) return <IconCircle name="alert-circle-outline" tone="danger" />;
  if (!badgeText) return <IconCircle name={icon} tone="accent" />;

  return (
    <IconCircle tone="accent">
      <Text variant="label" tone="accent" allowFontScaling={false}>
        {badgeText}
      </Text>
    </IconCircle>
  );
}

export function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  const { title, message, action, isError } = toast;
  const entranceStyle = useEntranceAnimation(isError ? -spacing.lg : spacing.lg);
  // An error goes to the top, where it does not cover the form that failed.
  const position = isError
    ? { top: insets.top + sizes.touchTarget }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  function runAction() {
    hideToast(toast);
    action.onPress();
  }

  return (
    <Animated.View style={[styles.toast, !action && styles.passive, position, entranceStyle]}>
      <ToastSymbol toast={toast} />
      <Column accessible role="alert" isFlexible>
        <Text variant="label" color="white">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="onToastSecondary">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable aria-label={action.label} onPress={runAction}>
          <Text variant="label" color="gold" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
  passive: { pointerEvents: 'none' },
}));
