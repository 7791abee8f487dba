export * from '../kinds/login';
