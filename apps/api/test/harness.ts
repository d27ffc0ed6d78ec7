export * from './client';
export * from './place';
export * from './socket';
export * from './spawn-server';
export * from './start-server';
