export * from '../kinds/checklist';
export * from './entries';
