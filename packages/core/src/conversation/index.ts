export * from '../kinds/post';
export * from './activity';
export * from './mentions';
export * from './posts';
export * from './unread';
