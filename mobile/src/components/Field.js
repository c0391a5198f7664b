import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Puts a label above any form control, and its error below. */
export function Field({ label, errorMessage, children }) {
  return (
    <Column gap="sm">
      {label ? (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {errorMessage ? (
        <Row gap="sm">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text role="alert" aria-live="polite" variant="caption" color="danger">
            {errorMessage}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}
