import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../hooks/useRefresh';
import { createStylesHook, useTheme } from '../styles/theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from './AddButton';
import { Footer } from './Footer';
import { Header, TopBar } from './Header';

const TITLE_SCROLL_THRESHOLD = 24;

/**
 * What Screen and ListScreen share. `renderScrollView(header, scrollProps)` returns the scrolling
 * part. A screen outside the tabs passes `onBack`, and may pass `actions` for its top bar.
 * `addAction` is `{ label, onPress }` for the floating button.
 */
export function ScreenFrame({
  title,
  subtitle,
  titleAccessory,
  headerContent,
  isOverlapped,
  actions,
  onBack,
  isRefreshable,
  addAction,
  footer,
  renderScrollView,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { refreshScreen, isRefreshing } = useRefresh();
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();

  // The tab bar or a footer already keeps the content above the system's navigation bar.
  const contentInset = onBack && !footer ? insets.bottom : 0;

  const header = (
    <Header
      title={title}
      subtitle={subtitle}
      titleAccessory={titleAccessory}
      hasTopBarRow={Boolean(onBack)}
      isOverlapped={isOverlapped}
    >
      {headerContent}
    </Header>
  );
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.onHeader}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      style={styles.refreshControl}
    />
  );

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The offset lets the keyboard cover the footer's own safe area padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <TopBar title={title} actions={actions} isScrolled={isScrolled} onBack={onBack} />
      {renderScrollView(header, {
        contentContainerStyle: {
          paddingBottom: contentInset + (addAction ? ADD_BUTTON_CLEARANCE : 0),
        },
        keyboardShouldPersistTaps: 'handled',
        refreshControl: isRefreshable ? refreshControl : undefined,
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_THRESHOLD),
      })}
      {addAction && <AddButton {...addAction} bottomInset={contentInset} />}
      {footer && <Footer hasBorder>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  refreshControl: { zIndex: 1 },
}));
