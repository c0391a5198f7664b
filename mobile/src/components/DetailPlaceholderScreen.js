import { useNavigation } from '@react-navigation/native';
import { describeError } from '../utils/error-messages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';

/**
 * The detail screen of a record that has not loaded or, with `isRemoved`, no longer exists.
 * `exitLabel` then names the button that opens the tab `tabName`.
 */
export function DetailPlaceholderScreen({ title, query, isRemoved, exitLabel, tabName }) {
  const navigation = useNavigation();

  return (
    <Screen isOverlapped title={title} onBack={navigation.goBack}>
      {isRemoved ? (
        <EmptyState {...describeError(query.error)}>
          <Button
            label={exitLabel}
            variant="tonal"
            onPress={() => navigation.popTo('Tabs', { screen: tabName })}
          />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
