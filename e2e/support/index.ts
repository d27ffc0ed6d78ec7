export * from './app-for-tests';
export * from './chat-steps';
export * from './inspect';
export * from './start-app';
export * from './steps';
