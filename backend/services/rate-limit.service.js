import { SECOND_MS } from '@trofare/common/time.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError, createDatabaseUnavailableError } from '../utils/errors.js';
import { createKeyedHash } from '../utils/hashes.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

export function createRateLimiters({ settings, sequelize }) {
  function createLimiter(points, duration) {
    return new RateLimiterPostgres({
      storeClient: sequelize,
      tableName: 'rate_limits',
      tableCreated: true,
      points,
      duration,
    });
  }

  return {
    codesPerEmail: createLimiter(settings.RATE_LIMIT_CODES_PER_EMAIL, HOUR_SECONDS),
    codesPerIp: createLimiter(settings.RATE_LIMIT_CODES_PER_IP, HOUR_SECONDS),
    writesPerUser: createLimiter(settings.RATE_LIMIT_WRITES_PER_USER, MINUTE_SECONDS),
    uploadsPerUser: createLimiter(settings.RATE_LIMIT_UPLOADS_PER_USER, HOUR_SECONDS),
  };
}

/** Counts one request by `subject`, which is stored as a keyed hash. Rejects with 429 over the limit. */
export async function consumeRateLimit({ settings, rateLimiters }, limitName, subject) {
  try {
    await rateLimiters[limitName].consume(
      createKeyedHash(settings.AUTH_SECRET, limitName, subject),
    );
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw createDatabaseUnavailableError(rejection);

    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS));
    throw new ApiError(429, 'rate_limited', `rate limit ${limitName} is exceeded`, {
      retryAfterSeconds,
    });
  }
}

export async function refundRateLimit({ settings, rateLimiters }, limitName, subject) {
  await rateLimiters[limitName].reward(createKeyedHash(settings.AUTH_SECRET, limitName, subject));
}
