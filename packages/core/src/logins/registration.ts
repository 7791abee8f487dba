import type { Kind } from '../kinds/kind';
import { loginKind } from '../kinds/login';

export const LOGINS_KINDS: readonly Kind[] = [loginKind];
