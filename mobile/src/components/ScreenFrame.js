import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl } from 'react-native';
import { useRefresh } from '../hooks/useRefresh';
import { createStylesHook, useTheme } from '../styles/theme';
import { Footer } from './Footer';
import { Header, TopBar } from './Header';

const TITLE_SCROLL_THRESHOLD = 24;

/**
 * What Screen and ListScreen share. `renderScrollView(header, scrollProps)` returns the scrolling
 * part. A screen outside the tabs passes `onBack`, and may pass `actions` for its top bar.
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
  footer,
  renderScrollView,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { refreshScreen, isRefreshing } = useRefresh();
  const [isScrolled, setIsScrolled] = useState(false);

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
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar title={title} actions={actions} isScrolled={isScrolled} onBack={onBack} />
      {renderScrollView(header, {
        keyboardShouldPersistTaps: 'handled',
        refreshControl: isRefreshable ? refreshControl : undefined,
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_THRESHOLD),
      })}
      {footer && <Footer hasBorder>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  refreshControl: { zIndex: 1 },
}));
