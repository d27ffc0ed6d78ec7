export * from './app-for-tests';
export * from './inspect';
export * from './start-app';
export * from './steps';
