import { suggestRoute } from '@trofare/backend/services/route-suggestion.service.js';
import { createBackdatedItem } from './backdating.js';

export async function addRouteSuggestions(demo) {
  const { routesById, stationsById } = demo;

  // The route exists once an admin has accepted this suggestion.
  if (
    stationsById.has('adenta') &&
    stationsById.has('circle') &&
    !routesById.has('adenta_circle')
  ) {
    await createBackdatedItem(demo, suggestRoute, {
      ageMinutes: 600,
      author: 'GladReed',
      originStationId: 'adenta',
      destStationId: 'circle',
      note: 'Direct cars load at the barrier until 9 in the morning.',
    });
  }
  if (stationsById.has('madina')) {
    await createBackdatedItem(demo, suggestRoute, {
      ageMinutes: 95,
      author: 'WiseVolta',
      originStationId: 'madina',
      destName: 'Oyibi',
      note: 'They load behind the market.',
    });
  }
}
