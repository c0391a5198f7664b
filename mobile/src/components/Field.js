import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Puts a label above any form control, and its error below. */
export function Field({ label, errorMessage, children }) {
  // iOS has no live regions.
  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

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
          <Text role="alert" variant="caption" color="danger">
            {errorMessage}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}
