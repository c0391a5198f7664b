import { useRouteSuggestion } from '../hooks/useRouteSuggestion';
import { Button } from './Button';

export function SuggestRouteButton({ origin, dest, label = 'Suggest a route', variant = 'tonal' }) {
  const openSuggestion = useRouteSuggestion();
  return (
    <Button
      icon="map-marker-plus-outline"
      label={label}
      variant={variant}
      onPress={() => openSuggestion({ origin, dest })}
    />
  );
}
