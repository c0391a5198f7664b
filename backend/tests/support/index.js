export * from './database.js';
export * from './fixtures.js';
export * from './requests.js';
export * from './server.js';
export * from './sockets.js';
