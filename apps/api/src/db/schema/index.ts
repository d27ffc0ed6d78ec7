export * from './accounts';
export * from './activity';
export * from './content';
export * from './files';
export * from './groups';
export * from './jobs';
export * from './links';
export * from './messages';
