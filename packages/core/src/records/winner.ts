// Picks what to show from a record's revisions. Every device gets the same result from the same revisions.
import { dequal } from 'dequal';
import type { Content } from './record';
import type { StoredRevision } from './stored-record';

export interface OpenedRevision {
  revision: StoredRevision;
  content: Content;
}

/** The author's time, capped at the time of arrival so that a fast clock gains nothing. */
export function getEffectiveTime({ body, receivedAt }: StoredRevision): number {
  return Math.min(body.time, receivedAt ?? Infinity);
}

function collectAncestorHashes(
  revisions: readonly StoredRevision[],
  descendants: readonly StoredRevision[],
): Set<string> {
  const parentsByHash = new Map(revisions.map(({ hash, body }) => [hash, body.parentHashes]));
  const ancestors = new Set(descendants.flatMap(({ body }) => body.parentHashes));
  // A Set iterator also visits the values that are added during the iteration.
  for (const hash of ancestors) parentsByHash.get(hash)?.forEach((parentHash) => ancestors.add(parentHash));
  return ancestors;
}

/** The `candidates` that no other candidate descends from. */
export function selectHeads(
  revisions: readonly StoredRevision[],
  candidates: readonly StoredRevision[] = revisions,
): StoredRevision[] {
  if (candidates.length <= 1) return [...candidates];
  const ancestors = collectAncestorHashes(revisions, candidates);
  return candidates.filter(({ hash }) => !ancestors.has(hash));
}

/** An edit beats a delete; then the later time wins; then the greater hash. */
function compareHeads(a: OpenedRevision, b: OpenedRevision): number {
  return (
    Number(a.content.isDeleted ?? false) - Number(b.content.isDeleted ?? false) ||
    getEffectiveTime(b.revision) - getEffectiveTime(a.revision) ||
    (a.revision.hash < b.revision.hash ? 1 : -1)
  );
}

/** A copy yields to any concurrent edit of the revision that it copies. */
function isOutdatedCopy(
  revisions: readonly StoredRevision[],
  head: OpenedRevision,
  heads: readonly OpenedRevision[],
): boolean {
  const { copyOf } = head.content;
  if (!copyOf) return false;
  const otherEdits = heads.filter(({ content }) => content.copyOf !== copyOf).map(({ revision }) => revision);
  return collectAncestorHashes(revisions, otherEdits).has(copyOf);
}

function hasSameValue({ content: a }: OpenedRevision, { content: b }: OpenedRevision): boolean {
  if (a.copyOf && a.copyOf === b.copyOf) return true;
  return (
    dequal(a.data, b.data) &&
    dequal(
      a.files.map(({ id }) => id),
      b.files.map(({ id }) => id),
    )
  );
}

/** Returns the winner first, then the conflict copies. A head that would add nothing to them is left out. */
export function rankHeads(revisions: readonly StoredRevision[], heads: readonly OpenedRevision[]): OpenedRevision[] {
  if (heads.length <= 1) return [...heads];
  const current = heads.filter((head) => !isOutdatedCopy(revisions, head, heads));
  const sorted = (current.length > 0 ? current : [...heads]).sort(compareHeads);
  return sorted.filter(
    (head, index) =>
      index === 0 ||
      (!head.content.isDeleted &&
        head.content.kind === sorted[0]?.content.kind &&
        !sorted.slice(0, index).some((other) => hasSameValue(other, head))),
  );
}
