import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radius, sizes, spacing } from '../styles/theme';
import { IconButton } from './IconButton';
import { JoinedCaption } from './JoinedCaption';
import { Column, Row } from './Layout';
import { Text } from './Text';

const HIGHLIGHT_SIZE = 280;
// The highlight's top edge, measured from the bottom of the status bar.
const HIGHLIGHT_TOP = -170;
const CARD_OVERLAP = 40;

/** The pale circle behind a header. `offsetTop` is the status bar's bottom edge in the parent view. */
export function HeaderHighlight({ offsetTop }) {
  return <View style={[useStyles().highlight, { top: offsetTop + HIGHLIGHT_TOP }]} />;
}

/** The part of the header that stays while the screen scrolls. It takes over `title` when scrolled. */
export function TopBar({ title, actions, isScrolled, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.topBar, { paddingTop: insets.top }]}>
      {!isScrolled && <HeaderHighlight offsetTop={insets.top} />}
      {onBack && (
        <Row gap="xs" style={styles.topBarRow}>
          <IconButton icon="arrow-left" label="Back" variant="header" onPress={onBack} />
          <Column isFlexible>
            {isScrolled && (
              <Text aria-hidden variant="section" color="onHeader" numberOfLines={1}>
                {title}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
      )}
    </View>
  );
}

/** The part of the header that scrolls away. `isOverlapped` lets the first card cover its edge. */
export function Header({ title, subtitle, titleAccessory, hasTopBarRow, isOverlapped, children }) {
  const styles = useStyles();

  return (
    <View style={isOverlapped ? styles.overlappedFrame : styles.frame}>
      <View style={styles.overscrollFill} />
      <Column
        gap="md"
        style={[
          styles.header,
          !hasTopBarRow && styles.tabHeader,
          isOverlapped && styles.overlapped,
        ]}
      >
        <HeaderHighlight offsetTop={hasTopBarRow ? -sizes.touchTarget : 0} />
        {title ? (
          <Column gap="xs">
            <Row isSpread>
              <Text role="heading" variant="title" color="onHeader">
                {title}
              </Text>
              {titleAccessory}
            </Row>
            {subtitle ? <JoinedCaption text={subtitle} color="onHeaderSecondary" /> : null}
          </Column>
        ) : null}
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    position: 'absolute',
    right: -110,
    width: HIGHLIGHT_SIZE,
    height: HIGHLIGHT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.headerHighlight,
  },
  topBar: { overflow: 'hidden', backgroundColor: colors.header },
  topBarRow: { paddingHorizontal: spacing.xs },
  frame: { marginBottom: spacing.md },
  overlappedFrame: { marginBottom: -CARD_OVERLAP },
  // iOS shows this area while the user pulls the screen down.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colors.header,
  },
  header: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
  },
  tabHeader: { paddingTop: spacing.sm },
  overlapped: { paddingBottom: spacing.lg + CARD_OVERLAP },
}));
