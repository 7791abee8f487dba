export type PushPort = object;
