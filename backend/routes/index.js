import { router as adminRouter } from './admin.routes.js';
import { router as authRouter } from './auth.routes.js';
import { router as departureRouter } from './departure.routes.js';
import { router as fareReportRouter } from './fare-report.routes.js';
import { router as healthRouter } from './health.routes.js';
import { router as incidentRouter } from './incident.routes.js';
import { router as leaderboardRouter } from './leaderboard.routes.js';
import { router as meRouter } from './me.routes.js';
import { router as mediaRouter } from './media.routes.js';
import { router as postRouter } from './post.routes.js';
import { router as queueRouter } from './queue.routes.js';
import { router as queueReportRouter } from './queue-report.routes.js';
import { router as routeRouter } from './route.routes.js';
import { router as routeSuggestionRouter } from './route-suggestion.routes.js';
import { router as stationRouter } from './station.routes.js';

export const ROUTERS_BY_PATH = {
  '/routes': routeRouter,
  '/stations': stationRouter,
  '/queues': queueRouter,
  '/incidents': incidentRouter,
  '/departures': departureRouter,
  '/fare-reports': fareReportRouter,
  '/queue-reports': queueReportRouter,
  '/posts': postRouter,
  '/media': mediaRouter,
  '/leaderboard': leaderboardRouter,
  '/route-suggestions': routeSuggestionRouter,
  '/auth': authRouter,
  '/me': meRouter,
  '/admin': adminRouter,
  '/health': healthRouter,
};
