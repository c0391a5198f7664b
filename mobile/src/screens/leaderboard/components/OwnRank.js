import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { selectUserId } from '../../../store/session.slice';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { LeaderboardRow } from './LeaderboardRow';

/** `ownEntry` is null for a guest, and for a user with 0 points in the period. */
export function OwnRank({ ownEntry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isGuest = useSelector(selectUserId) === null;

  if (isGuest) {
    return (
      <Button
        label="Sign in to get a rank"
        onPress={() => navigation.navigate('SignIn', { purpose: 'get a rank' })}
      />
    );
  }
  return (
    <View style={styles.highlight}>
      {ownEntry ? (
        <LeaderboardRow entry={ownEntry} isOwn />
      ) : (
        <ListRow
          icon="trophy"
          tone="accent"
          title="You are not ranked yet"
          subtitle="Report a fare or a queue to get a rank."
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.tint,
  },
}));
