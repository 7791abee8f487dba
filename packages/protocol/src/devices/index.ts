export * from './approval-signature';
export * from './approvals';
export * from './links';
export * from './routes';
