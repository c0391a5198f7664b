import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { JoinedCaption } from './JoinedCaption';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The top row of a card: `leading` is its avatar or icon, and `children` its IconButton. */
export function CardHeader({ leading, title, caption, children }) {
  return (
    <Row>
      {leading}
      <Column accessible isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <JoinedCaption text={caption} />
      </Column>
      {children && <View style={styles.button}>{children}</View>}
    </Row>
  );
}

// The negative margins let the 48 dp target reach into the card's padding.
const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
