export * from './actions';
export * from './app';
export * from './fixtures';
