import { formatCount } from '@trofare/common/format.js';
import { calculateLevelProgress, POINTS_BY_KIND } from '@trofare/common/points.js';
import { getWeekStart } from '@trofare/common/time.js';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Caption, Text } from '../../../components/Text';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { createStylesHook, radius } from '../../../styles/theme';
import { joinSpokenLabel } from '../../../utils/descriptions';
import { LEVEL_APPEARANCES } from '../../../utils/labels';

const BAR_HEIGHT = 10;

export function PointsCardSkeleton() {
  return (
    <Skeleton count={1}>
      <SkeletonBlock width="45%" height={40} />
      <SkeletonBlock height={BAR_HEIGHT} />
      <SkeletonBlock width="30%" />
    </Skeleton>
  );
}

/** `updatedAt` is when `user` was fetched. Weekly points that were cached last week show as 0. */
export function PointsCard({ user, updatedAt }) {
  const styles = useStyles();
  const weeklyPoints = updatedAt < getWeekStart(useDeviceTime()) ? 0 : user.weeklyPoints;
  const weeklyText = weeklyPoints > 0 ? `+${weeklyPoints} this week` : '0 this week';
  const { nextLevel, remainingPoints, fraction } = calculateLevelProgress(user.points);
  const progressText = nextLevel
    ? `${remainingPoints} to ${LEVEL_APPEARANCES[nextLevel].label}`
    : 'Top level reached';

  return (
    <Card>
      <Column
        accessible
        aria-label={joinSpokenLabel(formatCount(user.points, 'point'), weeklyText, progressText)}
        gap="sm"
      >
        <Row isSpread>
          <Row gap="sm" style={styles.total}>
            <Text variant="numberLarge">{user.points}</Text>
            <Text variant="label" color="textSecondary">
              {user.points === 1 ? 'point' : 'points'}
            </Text>
          </Row>
          <Badge tone={weeklyPoints > 0 ? 'success' : 'neutral'} label={weeklyText} />
        </Row>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
        <Row isSpread>
          <Caption>{LEVEL_APPEARANCES[user.level].label}</Caption>
          <Text variant="captionStrong">{progressText}</Text>
        </Row>
      </Column>
      {user.points === 0 && <Text>{`Report a fare to earn ${POINTS_BY_KIND.fare} points.`}</Text>}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  total: { alignItems: 'baseline' },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.gold },
}));
