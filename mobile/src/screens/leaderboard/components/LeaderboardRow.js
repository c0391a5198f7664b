import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../hooks/useLargeText';
import { insertWordBreaks } from '../../../utils/display-names';
import { LEVEL_APPEARANCES } from '../../../utils/labels';
import { describeStanding } from '../entry-text';

export function LeaderboardRow({ entry, isOwn }) {
  const isLargeText = useLargeText();
  const { rank, displayName, level, points } = entry;
  const nameText = insertWordBreaks(displayName);

  return (
    <ListRow
      leading={
        <Row gap="sm">
          <Text variant="label" color="textSecondary" style={styles.rank}>
            {rank}
          </Text>
          {!isLargeText && <Avatar displayName={displayName} />}
        </Row>
      }
      title={isOwn ? `${nameText} (you)` : nameText}
      subtitle={LEVEL_APPEARANCES[level].label}
      value={<Text variant="numberSmall">{points}</Text>}
      spokenValue={describeStanding(entry)}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 22 } });
