// Importers import csv.ts and zip.ts directly, which keeps their libraries off the start-up path.
export * from './input';
export * from './plan';
export * from './resolve';
export * from './save';
