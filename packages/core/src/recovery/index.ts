export { RECOVERY_WAIT_MS } from '@vault/protocol/recovery';
export { getRecoveryCodeCreationTime, isCurrentRecoveryCode, startRecoveryCodeReplacement } from './code';
export * from './finish';
export {
  discardRecovery,
  fetchRecoveryProgress,
  hasStoredRecovery,
  type RecoveryProgress,
  startRecovery,
} from './request';
