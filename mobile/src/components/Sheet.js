import { useNavigation } from '@react-navigation/native';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { createStylesHook, radius, spacing } from '../styles/theme';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

const SLIDE_DISTANCE = 120;

/** The layout of every bottom sheet. Without `onClose`, closing goes back in the navigator. */
export function Sheet({ title, subtitle, footer, onClose, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(SLIDE_DISTANCE);
  const closeSheet = onClose ?? (() => navigation.goBack());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        aria-modal
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, entranceStyle]}
      >
        <View style={styles.handle} />
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </Column>
            <IconButton icon="close" label="Close" variant="neutral" onPress={closeSheet} />
          </Row>
          {children}
        </FormScrollView>
        <Footer>{footer}</Footer>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
