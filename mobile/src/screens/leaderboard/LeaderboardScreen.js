import { DAILY_POINT_LIMIT, POINTS_BY_KIND } from '@trofare/common/points.js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopicCard } from '../../components/TopicCard';
import { useLargeText } from '../../hooks/useLargeText';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { LeaderboardRow } from './components/LeaderboardRow';
import { OwnRank } from './components/OwnRank';
import { Podium, PODIUM_SIZE } from './components/Podium';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'This week' },
  { value: 'all', label: 'All time' },
];

const POINTS_TOPIC = {
  icon: 'star',
  tone: 'accent',
  title: 'How points work',
  paragraphs: [
    `A fare earns ${POINTS_BY_KIND.fare} points, an incident ${POINTS_BY_KIND.incident} and a queue ${POINTS_BY_KIND.queue}, up to ${DAILY_POINT_LIMIT} a day.`,
    'Riders with equal points share a rank. A new week starts on Monday at 00:00.',
  ],
};

export function LeaderboardScreen({ navigation }) {
  const [period, setPeriod] = useState('week');
  const { leaderboardQuery, leaderboard } = useLeaderboard(period);
  const entries = leaderboard?.leaderboardEntries ?? [];
  // Three names do not fit side by side in large text.
  const hasPodium = !useLargeText();
  const listedEntries = hasPodium ? entries.slice(PODIUM_SIZE) : entries;
  const ownName = leaderboard?.ownEntry?.displayName;

  return (
    <Screen
      isRefreshable
      title="Leaderboard"
      onBack={navigation.goBack}
      headerContent={
        <>
          <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          {hasPodium && entries.length > 0 && <Podium entries={entries} />}
        </>
      }
      footer={leaderboard && <OwnRank ownEntry={leaderboard.ownEntry} />}
    >
      {leaderboard ? (
        <ConnectionNotice query={leaderboardQuery} />
      ) : (
        <QueryPlaceholder query={leaderboardQuery} />
      )}
      {leaderboard && entries.length === 0 && (
        <EmptyState
          icon="trophy"
          tone="accent"
          title="First place is open"
          message="Nobody has points yet. One report puts you on top."
        >
          <Button
            label="Find your route"
            variant="tonal"
            onPress={() => navigation.popTo('Tabs', { screen: 'Fares' })}
          />
        </EmptyState>
      )}
      {listedEntries.length > 0 && (
        <ListCard>
          {listedEntries.map((entry) => (
            <LeaderboardRow
              key={entry.displayName}
              entry={entry}
              isOwn={entry.displayName === ownName}
            />
          ))}
        </ListCard>
      )}
      {leaderboard && <TopicCard {...POINTS_TOPIC} />}
    </Screen>
  );
}
