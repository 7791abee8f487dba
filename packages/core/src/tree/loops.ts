import { type FamilyGraph, getRelatives, listRelativeIds } from './graph';

/** Each person is a child of the next, and the last is a child of the first. */
export type AncestorLoop = string[];

/** Finds one loop anywhere in `graph`, by a depth-first search that is iterative since a lineage can be very long. */
export function findAncestorLoop(graph: FamilyGraph): AncestorLoop | undefined {
  const states = new Map<string, 'on-path' | 'finished'>();
  for (const startId of graph.keys()) {
    const path = states.has(startId) ? [] : [{ id: startId, nextParentIndex: 0 }];
    for (let step = path.at(-1); step; step = path.at(-1)) {
      states.set(step.id, 'on-path');
      const parentId = getRelatives(graph, step.id).parents[step.nextParentIndex++]?.personId;
      if (parentId === undefined) {
        states.set(step.id, 'finished');
        path.pop();
      } else if (states.get(parentId) === 'on-path') {
        const ids = path.map(({ id }) => id);
        return ids.slice(ids.indexOf(parentId));
      } else if (!states.has(parentId)) path.push({ id: parentId, nextParentIndex: 0 });
    }
  }
  return undefined;
}

/** Finds the shortest loop that contains the link from `childId` to `parentId`. */
export function findLoopThroughLink(graph: FamilyGraph, childId: string, parentId: string): AncestorLoop | undefined {
  // A Map iterates over entries that are added meanwhile, so it is also the queue of the breadth-first search.
  const childIdsByAncestor = new Map([[parentId, childId]]);
  for (const id of childIdsByAncestor.keys()) {
    for (const ancestorId of listRelativeIds(graph, id, 'parents')) {
      if (!childIdsByAncestor.has(ancestorId)) childIdsByAncestor.set(ancestorId, id);
    }
  }
  if (!childIdsByAncestor.has(childId)) return undefined;
  const descendingIds: string[] = [];
  for (let id = childIdsByAncestor.get(childId); id && id !== childId; id = childIdsByAncestor.get(id)) {
    descendingIds.push(id);
  }
  return [childId, ...descendingIds.reverse()];
}

const MAX_NAMED_ANCESTOR_COUNT = 6;

/** Text for the member. */
export function describeLoop(graph: FamilyGraph, loop: AncestorLoop): string {
  const [name = '', ...ancestorNames] = loop.map((id) => graph.get(id)?.data.name ?? '');
  const omission = ancestorNames.length > MAX_NAMED_ANCESTOR_COUNT ? ['…'] : [];
  const chain = [name, ...ancestorNames.slice(0, MAX_NAMED_ANCESTOR_COUNT), ...omission, name].join(', child of ');
  return `${name} is their own ancestor: ${chain}.`;
}
