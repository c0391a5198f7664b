import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import { formatDate } from '../utils/dates';
import { insertWordBreaks } from '../utils/display-names';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Row, ValueRow } from './Layout';
import { Caption, Text } from './Text';

/** A blocked or suspended user. `createdAt` is when that began, and `buttonProps` ends it. */
export function RestrictedRiderRow({ displayName, createdAt, buttonProps }) {
  return (
    <Row style={styles.row}>
      <Avatar displayName={displayName} />
      <ValueRow isFlexible value={<Button variant="outline" {...buttonProps} />}>
        <Text variant="bodyStrong">{insertWordBreaks(displayName)}</Text>
        <Caption>{`Since ${formatDate(createdAt)}`}</Caption>
      </ValueRow>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
