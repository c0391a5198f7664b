export async function suggestRoute(http, body) {
  await http.post('/route-suggestions', body);
}

/** Creates the route that `body` describes and closes the suggestion. Resolves to the route. */
export async function acceptSuggestion(http, id, body) {
  const { data } = await http.post(`/admin/route-suggestions/${id}/accept`, body);
  return data.route;
}

export async function declineSuggestion(http, id) {
  await http.delete(`/admin/route-suggestions/${id}`);
}
