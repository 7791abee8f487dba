export { DEVICE_LINK_PATH } from '@vault/protocol';
export { type ApprovalStatus, type ListedDevice } from '@vault/protocol/devices';
export { deviceKind } from '../kinds/device';
export * from './approvals';
export { getDeviceName, saveDeviceName } from './device-name';
export * from './devices';
export { createDeviceLink, type CreatedDeviceLink } from './link-issuer';
export * from './link-request';
export * from './passkeys';
