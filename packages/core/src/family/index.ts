export * from './access';
export * from './exposed-logins';
