import { deviceKind } from '../kinds/device';
import type { Kind } from '../kinds/kind';

export const DEVICES_KINDS: readonly Kind[] = [deviceKind];
