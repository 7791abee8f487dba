export { listPinnedRecordIds, setRecordPinned } from './offline-files';
