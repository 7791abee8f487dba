export * from '../kinds/event';
