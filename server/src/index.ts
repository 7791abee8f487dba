export { createServer, type Server } from './create-server';
export * from './notifications/senders';
export type * from './ports';
