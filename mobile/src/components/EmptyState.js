import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Minibus } from './Minibus';
import { Text } from './Text';

/** Says why there is no content. Without `icon` it shows the minibus. `children` is the next step. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Column gap="lg" align="center">
        {icon ? (
          <IconCircle name={icon} tone={tone} size={72} />
        ) : (
          <IconCircle size={168}>
            <Minibus width={140} />
          </IconCircle>
        )}
        <Column gap="sm">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, paddingVertical: spacing.xl } });
