export * from './fake-services';
export * from './fixtures';
export * from './mock-api';
export * from './render-app';
