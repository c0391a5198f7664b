import winston from 'winston';

export function createLogger(transport = new winston.transports.Console()) {
  return winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [transport],
  });
}

/** Logs the message and stack only: other properties of an error can hold query parameters. */
export function logError(logger, message, error) {
  logger.error(message, { reason: error.message, cause: error.cause?.message, stack: error.stack });
}
