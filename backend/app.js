import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, rejectUnknownPath } from './middlewares/error.middleware.js';
import { ROUTERS_BY_PATH } from './routes/index.js';

const MAX_JSON_BODY_SIZE = '16kb';
const PREFLIGHT_TTL_SECONDS = 7200;
// The other lists are compressed once, when they are cached.
const UNCACHED_LIST_PATHS = ['/posts', '/leaderboard', '/me', '/admin'];

// The API serves no page. Its content policy allows nothing, and it omits the headers that govern
// only pages and browser plugins, because each costs mobile data on every reply.
const HELMET_OPTIONS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Without this header, a phone's HTTP cache may reuse a reply for as long as it chooses. */
function requireRevalidation(_req, res, next) {
  res.set('Cache-Control', 'no-cache');
  next();
}

/** Builds the Express app. Each handler reads its dependencies from `req.context`. */
export function createApp(context) {
  const app = express();
  app.request.context = context;
  app.set('trust proxy', context.settings.TRUST_PROXY);

  app.use(helmet(HELMET_OPTIONS));
  // Any origin is safe because the only credential is a Bearer token, never a cookie.
  app.use(cors({ maxAge: PREFLIGHT_TTL_SECONDS, exposedHeaders: 'Retry-After' }));
  app.use(requireRevalidation);
  app.use(UNCACHED_LIST_PATHS, compression());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  for (const [path, router] of Object.entries(ROUTERS_BY_PATH)) app.use(path, router);
  app.use(rejectUnknownPath);
  app.use(handleError);
  return app;
}
