export * from './database.js';
export * from './fixtures.js';
export * from './photos.js';
export * from './requests.js';
export * from './server.js';
export * from './sockets.js';
export * from './wait.js';
