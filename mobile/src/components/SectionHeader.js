import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, children }) {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingHorizontal: 2 } });
