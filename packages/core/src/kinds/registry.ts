import { documentKind } from './document';
import { familyProfileKind } from './family-profile';
import type { Kind } from './kind';
import { noteKind } from './note';
import { personKind } from './person';

export const KINDS: readonly Kind[] = [documentKind, familyProfileKind, noteKind, personKind];

const KINDS_BY_NAME = new Map(KINDS.map((kind) => [kind.name, kind]));

export function findKind(name: string): Kind | undefined {
  return KINDS_BY_NAME.get(name);
}
