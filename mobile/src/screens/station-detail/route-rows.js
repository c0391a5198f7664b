import { flattenSections } from '../../utils/list-sections';

/** Returns the list rows of the routes that serve `stationId`, the most reported first in each section. */
export function buildRouteRows(routes, stationId) {
  const listRoutes = (isMatch) =>
    routes.filter(isMatch).sort((left, right) => right.reportCount - left.reportCount);

  return flattenSections([
    {
      title: 'Routes from here',
      items: listRoutes((route) => route.originStationId === stationId),
    },
    {
      title: 'Routes that pass here',
      items: listRoutes((route) => route.viaStationIds.includes(stationId)),
    },
    { title: 'Routes to here', items: listRoutes((route) => route.destStationId === stationId) },
  ]);
}
