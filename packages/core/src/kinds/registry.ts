import * as allKinds from './all';
import type { Kind } from './kind';

export const KINDS: readonly Kind[] = Object.values(allKinds);

const KINDS_BY_NAME = new Map(KINDS.map((kind) => [kind.name, kind]));

export function findKind(name: string): Kind | undefined {
  return KINDS_BY_NAME.get(name);
}
