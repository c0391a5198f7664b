import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { OutboxEntryCard } from '../../components/OutboxEntryCard';
import { Screen } from '../../components/Screen';
import { selectUserEntries } from '../../store/outbox.slice';

export function OutboxScreen({ navigation }) {
  const entries = useSelector(selectUserEntries);

  return (
    <Screen
      title="Not sent yet"
      subtitle="Saved on your phone. Points come once a report is sent."
      onBack={navigation.goBack}
    >
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState
          icon="check"
          tone="success"
          title="Nothing is waiting"
          message="Reports and posts that you make offline wait here."
        />
      )}
    </Screen>
  );
}
