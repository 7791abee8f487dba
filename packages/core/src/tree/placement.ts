// Places the relatives of one person on a grid. A whole genealogy is not planar, so the drawing is one family's view
// of it: a couple, their descendants, their brothers and sisters with theirs, and their ancestors.
import { type FamilyGraph, listRelativeIds, listSiblingIds } from './graph';

const MAX_GENERATION_DISTANCE = 4;
export const MAX_PLACED_COUNT = 150;

/** `generation` is 0 for the central couple and grows downward. Columns in a generation are at least 1 apart. */
export interface Placement {
  personId: string;
  generation: number;
  column: number;
}

/** Placements that move together. */
type Block = Placement[];

interface Traversal {
  graph: FamilyGraph;
  claimedIds: Set<string>;
}

/** Returns those of `ids` that are not yet placed, up to the limit, and reserves them. This also ends any loop. */
function claimPeople({ claimedIds }: Traversal, ids: readonly string[]): string[] {
  const freeIds = [...new Set(ids)].filter((id) => !claimedIds.has(id)).slice(0, MAX_PLACED_COUNT - claimedIds.size);
  for (const id of freeIds) claimedIds.add(id);
  return freeIds;
}

function shiftBlock(block: Block, offset: number): Block {
  return block.map((placement) => ({ ...placement, column: placement.column + offset }));
}

/** The column midway between the outermost of `ids`, or 0 if none is in `block`. */
function getCenter(block: Block, ids: readonly string[]): number {
  const columns = block.filter(({ personId }) => ids.includes(personId)).map(({ column }) => column);
  return columns.length === 0 ? 0 : (Math.min(...columns) + Math.max(...columns)) / 2;
}

/** The smallest shift that puts `right` clear of `left` in every generation. */
function getClearance(left: Block, right: Block): number {
  const edges = new Map<number, number>();
  for (const { generation, column } of left) edges.set(generation, Math.max(column, edges.get(generation) ?? column));
  return Math.max(...right.map(({ generation, column }) => (edges.get(generation) ?? -Infinity) + 1 - column));
}

/** Puts blocks that share a generation side by side, as close as they fit. */
function packBlocks(blocks: readonly Block[]): Block {
  return blocks.reduce(
    (packed, block) => (packed.length === 0 ? block : [...packed, ...shiftBlock(block, getClearance(packed, block))]),
    [],
  );
}

/** Partners, then anyone else with whom `personId` has a child. */
function listCoupleIds(graph: FamilyGraph, personId: string): string[] {
  const coParentIds = listRelativeIds(graph, personId, 'children').flatMap((id) =>
    listRelativeIds(graph, id, 'parents'),
  );
  return [...listRelativeIds(graph, personId, 'partners'), ...coParentIds].filter((id) => id !== personId);
}

/** Claims the partners of `personId`, and returns the row. With several partners, the first goes on the left. */
function claimCoupleRow(traversal: Traversal, personId: string): string[] {
  const partnerIds = claimPeople(traversal, listCoupleIds(traversal.graph, personId));
  const leftCount = Math.floor(partnerIds.length / 2);
  return [...partnerIds.slice(0, leftCount), personId, ...partnerIds.slice(leftCount)];
}

/** Claims the children of `adultIds`, ordered so that each couple's children stay together below them. */
function claimChildren(traversal: Traversal, adultIds: readonly string[]): string[] {
  const { graph } = traversal;
  const adults = adultIds.map((personId, column) => ({ personId, generation: 0, column }));
  const getParentCenter = (childId: string) => getCenter(adults, listRelativeIds(graph, childId, 'parents'));
  const childIds = adultIds.flatMap((id) => listRelativeIds(graph, id, 'children'));
  return claimPeople(traversal, childIds).sort((a, b) => getParentCenter(a) - getParentCenter(b));
}

/** A row of partners, and the families of their children. */
interface FamilyUnit {
  personId: string;
  generation: number;
  adultIds: string[];
  children: FamilyUnit[];
}

function claimUnit(traversal: Traversal, personId: string, generation: number): FamilyUnit {
  return { personId, generation, adultIds: claimCoupleRow(traversal, personId), children: [] };
}

/** Breadth first, so that the limit on the number of people cuts off the most distant generation. */
function claimDescendants(traversal: Traversal, roots: readonly FamilyUnit[]): void {
  const queue = [...roots];
  for (const unit of queue) {
    if (unit.generation === MAX_GENERATION_DISTANCE) continue;
    unit.children = claimChildren(traversal, unit.adultIds).map((id) => claimUnit(traversal, id, unit.generation + 1));
    queue.push(...unit.children);
  }
}

function placeUnit({ generation, adultIds, children }: FamilyUnit): Block {
  const below = packBlocks(children.map(placeUnit));
  const childIds = children.map(({ personId }) => personId);
  const firstColumn = getCenter(below, childIds) - (adultIds.length - 1) / 2;
  return [...adultIds.map((personId, index) => ({ personId, generation, column: firstColumn + index })), ...below];
}

/** Places `parentIds` around column 0, with their ancestors above them. */
function placeAncestors(traversal: Traversal, parentIds: readonly string[], generation: number): Block {
  const block = packBlocks(
    parentIds.map((personId) => {
      const nextIds =
        generation > -MAX_GENERATION_DISTANCE ? listRelativeIds(traversal.graph, personId, 'parents') : [];
      const above = placeAncestors(traversal, claimPeople(traversal, nextIds), generation - 1);
      return [{ personId, generation, column: 0 }, ...above];
    }),
  );
  return shiftBlock(block, -getCenter(block, parentIds));
}

/** `focusId` and their latest partner or, for someone without a family of their own, their parents. */
function chooseCentralIds(graph: FamilyGraph, focusId: string): string[] {
  const parentIds = listRelativeIds(graph, focusId, 'parents');
  const partnerId = listRelativeIds(graph, focusId, 'partners').at(-1) ?? listCoupleIds(graph, focusId)[0];
  if (partnerId) return [focusId, partnerId];
  const hasChildren = listRelativeIds(graph, focusId, 'children').length > 0;
  return hasChildren || parentIds.length === 0 ? [focusId] : parentIds.slice(0, 2);
}

/** What is drawn on the outer side of one member of the central couple. */
function claimSide(traversal: Traversal, personId: string) {
  const { graph } = traversal;
  const otherPartnerIds = claimPeople(traversal, listCoupleIds(graph, personId));
  const ancestors = placeAncestors(traversal, claimPeople(traversal, listRelativeIds(graph, personId, 'parents')), -1);
  const siblingIds = claimPeople(traversal, listSiblingIds(graph, personId));
  return {
    otherPartnerIds,
    ancestors,
    childIds: [personId, ...siblingIds],
    siblingUnits: siblingIds.map((id) => claimUnit(traversal, id, 0)),
  };
}

export function placeRelatives(graph: FamilyGraph, focusId: string): Placement[] {
  const traversal: Traversal = { graph, claimedIds: new Set() };
  const centralIds = claimPeople(traversal, chooseCentralIds(graph, focusId));
  const sides = centralIds.map((id) => claimSide(traversal, id));
  const [left, right] = sides;
  const adultIds = [...(left?.otherPartnerIds ?? []), ...centralIds, ...(right?.otherPartnerIds ?? [])];
  const central: FamilyUnit = { personId: focusId, generation: 0, adultIds, children: [] };
  claimDescendants(traversal, [central, ...sides.flatMap(({ siblingUnits }) => siblingUnits)]);
  const lower = packBlocks([...(left?.siblingUnits ?? []), central, ...(right?.siblingUnits ?? [])].map(placeUnit));

  const [leftAncestors = [], rightAncestors = []] = sides.map(({ ancestors, childIds }) =>
    shiftBlock(ancestors, getCenter(lower, childIds)),
  );
  const overlap = Math.max(0, getClearance(leftAncestors, rightAncestors));
  return [...shiftBlock(leftAncestors, -overlap / 2), ...shiftBlock(rightAncestors, overlap / 2), ...lower];
}
