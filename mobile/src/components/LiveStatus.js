import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { selectIsLive, selectIsOnline } from '../store/connection.slice';
import { createStylesHook, radius } from '../styles/theme';
import { describeLastUpdate } from '../utils/descriptions';
import { Row } from './Layout';
import { Caption } from './Text';

/** "Live" while the socket keeps `query` current, and otherwise when it was last updated. */
export function LiveStatus({ query }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const isLive = useSelector(selectIsLive);
  const now = useDeviceTime();

  // ConnectionNotice gives the time in these two cases.
  if (!isOnline || query.isError) return null;
  if (!isLive || query.isFetching) return <Caption>{describeLastUpdate(query, now)}</Caption>;

  return (
    <Row gap="xs">
      <View style={styles.dot} />
      <Caption>Live</Caption>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.green },
}));
