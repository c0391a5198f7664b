import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, shadows, spacing } from '../styles/theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button, and needs an `aria-label`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: 0 },
}));
