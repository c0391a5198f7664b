import { api } from './app';

export const ROUTE_ID = 'madina_circle';
export const NEAR_MADINA = { lat: 5.6785, lng: -0.1716 };

/** Adds one report for each of `amounts`, each by a new user. */
export function addFares(amounts, fields) {
  return amounts.map((amount) => api.addFareReport({ routeId: ROUTE_ID, amount, ...fields }));
}
