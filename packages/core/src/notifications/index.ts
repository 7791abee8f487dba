export {
  type AddressChannel,
  type Channel,
  CONFIRMATION_CODE,
  type NotificationSettings,
  type PushService,
} from '@vault/protocol/notifications';
export * from './prompts';
export * from './report';
export * from './settings';
