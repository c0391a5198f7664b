import { formatCount } from '@trofare/common/format.js';
import { View } from 'react-native';
import { getInitial } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { joinSpokenLabel } from '../../../utils/descriptions';
import { insertWordBreaks } from '../../../utils/display-names';
import { describeStanding } from '../entry-text';

// From left to right: the second entry, the first and the third.
const ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHTS_BY_RANK = { 1: 72, 2: 54, 3: 40 };
const AVATAR_SIZE = 52;

export const PODIUM_SIZE = ENTRY_INDEXES.length;

function Step({ rank }) {
  return (
    <View style={[useStyles().step, { minHeight: STEP_HEIGHTS_BY_RANK[rank] }]}>
      <Text variant="number" color="onHeader" align="center">
        {rank}
      </Text>
    </View>
  );
}

function OccupiedSlot({ entry }) {
  const styles = useStyles();
  const { rank, displayName, points } = entry;

  return (
    <Column
      accessible
      aria-label={joinSpokenLabel(displayName, describeStanding(entry))}
      isFlexible
    >
      <View style={[styles.avatar, rank === 1 ? styles.leaderAvatar : styles.runnerUpAvatar]}>
        <Text variant="heading" color="ink" allowFontScaling={false}>
          {getInitial(displayName)}
        </Text>
      </View>
      <Text variant="captionStrong" color="onHeader" align="center">
        {insertWordBreaks(displayName)}
      </Text>
      <Text variant="caption" color="onHeaderSecondary" align="center">
        {formatCount(points, 'point')}
      </Text>
      <Step rank={rank} />
    </Column>
  );
}

function EmptySlot({ rank }) {
  const styles = useStyles();
  return (
    <Column aria-hidden isFlexible>
      <View style={[styles.avatar, styles.emptyAvatar]}>
        <Icon name="account-outline" color="onHeaderSecondary" />
      </View>
      <Text variant="caption" color="onHeaderSecondary" align="center">
        Still open
      </Text>
      <Step rank={rank} />
    </Column>
  );
}

/** Draws the first three of `entries`. Entries with one rank stand at one height. */
export function Podium({ entries }) {
  return (
    <Row gap="sm" style={useStyles().podium}>
      {ENTRY_INDEXES.map((index) =>
        entries[index] ? (
          <OccupiedSlot key={index} entry={entries[index]} />
        ) : (
          <EmptySlot key={index} rank={index + 1} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The negative margin cancels the header's padding, so that the steps stand on its edge.
  podium: { alignItems: 'flex-end', marginBottom: -spacing.lg, paddingHorizontal: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  leaderAvatar: { backgroundColor: colors.gold },
  runnerUpAvatar: { backgroundColor: colors.white },
  emptyAvatar: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.onHeaderSecondary },
  step: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.headerControl,
  },
}));
