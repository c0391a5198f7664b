import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection.slice';
import { spacing } from '../styles/theme';
import { Notice } from './Notice';
import { Caption } from './Text';

/** Says what comes after the last loaded row. `pluralNoun` names the rows, such as "posts". */
export function PagedListFooter({ pluralNoun, hasNextPage, hasFailed, onRetry }) {
  const isOnline = useSelector(selectIsOnline);

  if (!hasNextPage) {
    return <Caption align="center" style={styles.status}>{`No older ${pluralNoun}`}</Caption>;
  }
  if (!isOnline) {
    return <Notice icon="cloud-off-outline" title={`Older ${pluralNoun} need a connection`} />;
  }
  if (hasFailed) {
    return (
      <Notice
        icon="sync-alert"
        title={`Could not load older ${pluralNoun}`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return <ActivityIndicator aria-label={`Loading older ${pluralNoun}`} style={styles.status} />;
}

const styles = StyleSheet.create({ status: { paddingVertical: spacing.md } });
