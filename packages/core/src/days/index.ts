export * from './days';
export * from './declared-dates';
export * from './time-zone';
