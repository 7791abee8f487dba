export type ScanningPort = object;
