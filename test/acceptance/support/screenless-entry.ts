export { createDeviceLink } from '@vault/core/devices';
export { createDemoFamily } from '../../../dev/demo';
export { approveNewestRequest } from '../../support/approvals';
export * from '../../support/archives';
export { createDevicePool } from '../../support/device';
export { createNote } from '../../support/records';
