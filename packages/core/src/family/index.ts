export * from './exposed-logins';
