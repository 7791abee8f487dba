import { getOrCreate } from '../collections';
import { hasPartnershipEnded } from './descriptions';
import { type FamilyGraph, getRelatives } from './graph';
import { placeRelatives } from './placement';

export const CARD_WIDTH = 116;
export const CARD_HEIGHT = 128;
const COLUMN_WIDTH = CARD_WIDTH + 28;
const ROW_HEIGHT = CARD_HEIGHT + 64;
/** Horizontal lines between two generations take turns among these distances from the lower cards. */
const LANE_OFFSETS = [32, 20, 44];
/** Keeps a dashed line beside the solid one that reaches the same card. */
const DASHED_OFFSET = 14;
/** A line between partners who are not side by side passes this far above the cards between them. */
const BYPASS_OFFSET = 9;

/** `x` and `y` are the card's center. */
export interface TreeCard {
  personId: string;
  x: number;
  y: number;
  /** Parents, partners and children who are not in this drawing. */
  hiddenRelativeCount: number;
}

/** A horizontal or vertical line, so `width` or `height` is 0. */
export interface TreeLine {
  x: number;
  y: number;
  width: number;
  height: number;
  /** For an ended partnership, and for an adoptive, step or foster parent. */
  isDashed: boolean;
}

export interface TreeLayout {
  cards: TreeCard[];
  lines: TreeLine[];
  width: number;
  height: number;
}

type Point = [x: number, y: number];
type CardsById = ReadonlyMap<string, TreeCard>;

/** Children who have the same parents, by the same class of link. */
interface SiblingGroup {
  parents: TreeCard[];
  children: TreeCard[];
  isDashed: boolean;
}

function connectPoints(points: readonly Point[], isDashed: boolean): TreeLine[] {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const [width, height] = [Math.abs(nextX - x), Math.abs(nextY - y)];
    return width + height > 0 ? { x: Math.min(x, nextX), y: Math.min(y, nextY), width, height, isDashed } : [];
  });
}

/** Whether the cards are in one row with no card between them. */
function areNeighbors(cards: CardsById, a: TreeCard, b: TreeCard): boolean {
  const isBetween = ({ x, y }: TreeCard) => y === a.y && x > Math.min(a.x, b.x) && x < Math.max(a.x, b.x);
  return a.y === b.y && ![...cards.values()].some(isBetween);
}

function drawPartnerLines(graph: FamilyGraph, cards: CardsById, card: TreeCard): TreeLine[] {
  const latestLinks = new Map(getRelatives(graph, card.personId).partners.map((link) => [link.personId, link]));
  return [...latestLinks.values()].flatMap((link) => {
    const partner = cards.get(link.personId);
    // Each pair is drawn once.
    if (!partner || partner.personId < card.personId) return [];
    const isDirect = areNeighbors(cards, card, partner);
    const y = isDirect ? card.y : card.y - CARD_HEIGHT / 2 - BYPASS_OFFSET;
    const inset = (Math.sign(partner.x - card.x) * CARD_WIDTH) / 3;
    const [startX, endX] = [card.x + inset, partner.x - inset];
    const points: Point[] = [
      [startX, card.y],
      [startX, y],
      [endX, y],
      [endX, partner.y],
    ];
    return connectPoints(points, hasPartnershipEnded(link));
  });
}

function listSiblingGroups(graph: FamilyGraph, cards: CardsById): SiblingGroup[] {
  const groups = new Map<string, SiblingGroup>();
  for (const child of cards.values()) {
    for (const isDashed of [false, true]) {
      const parents = getRelatives(graph, child.personId)
        .parents.filter(({ type }) => (type !== 'birth') === isDashed)
        .flatMap(({ personId }) => cards.get(personId) ?? [])
        .filter(({ y }) => y < child.y);
      const key = [isDashed, child.y, ...parents.map(({ personId }) => personId).sort()].join();
      if (parents.length > 0)
        getOrCreate(groups, key, () => ({ parents, children: [], isDashed })).children.push(child);
    }
  }
  return [...groups.values()];
}

/** The middle of the line between two partners, or else each parent's card. */
function listOrigins(graph: FamilyGraph, cards: CardsById, { parents, isDashed }: SiblingGroup): Point[] {
  const [first, second] = parents;
  const isCouple =
    first &&
    second &&
    parents.length === 2 &&
    areNeighbors(cards, first, second) &&
    getRelatives(graph, first.personId).partners.some(({ personId }) => personId === second.personId);
  if (isCouple) return [[(first.x + second.x) / 2, first.y]];
  return parents.map(({ x, y }) => [x + (isDashed ? DASHED_OFFSET : 0), y]);
}

function drawParentLines(graph: FamilyGraph, cards: CardsById): TreeLine[] {
  const usedLanes: { y: number; left: number; right: number }[] = [];
  return listSiblingGroups(graph, cards).flatMap((group) => {
    const { children, isDashed } = group;
    const childPoints = children.map(({ personId, x, y }): Point => {
      const hasBirthParent = getRelatives(graph, personId).parents.some(({ type }) => type === 'birth');
      return [isDashed && hasBirthParent ? x + DASHED_OFFSET : x, y];
    });
    const points = [...listOrigins(graph, cards, group), ...childPoints];
    const [left, right] = [Math.min(...points.map(([x]) => x)), Math.max(...points.map(([x]) => x))];
    const top = Math.min(...children.map(({ y }) => y)) - CARD_HEIGHT / 2;
    const laneYs = LANE_OFFSETS.map((offset) => top - offset);
    const isFree = (y: number) => !usedLanes.some((lane) => lane.y === y && lane.left <= right && lane.right >= left);
    const laneY = laneYs.find(isFree) ?? Math.max(...laneYs);
    usedLanes.push({ y: laneY, left, right });
    const lane: Point[] = [
      [left, laneY],
      [right, laneY],
    ];
    const drops = points.map((point): Point[] => [point, [point[0], laneY]]);
    return [lane, ...drops].flatMap((line) => connectPoints(line, isDashed));
  });
}

/** The drawing of the family around `focusId`, in points, with the cards in reading order. */
export function layOutTree(graph: FamilyGraph, focusId: string): TreeLayout {
  const placements = placeRelatives(graph, focusId).sort((a, b) => a.generation - b.generation || a.column - b.column);
  const placedIds = new Set(placements.map(({ personId }) => personId));
  const firstColumn = Math.min(...placements.map(({ column }) => column));
  const firstGeneration = Math.min(...placements.map(({ generation }) => generation));
  const cards = placements.map(({ personId, generation, column }): TreeCard => {
    const { parents, partners, children } = getRelatives(graph, personId);
    const relativeIds = new Set([...parents, ...partners, ...children].map((link) => link.personId));
    return {
      personId,
      x: (column - firstColumn + 0.5) * COLUMN_WIDTH,
      y: (generation - firstGeneration + 0.5) * ROW_HEIGHT,
      hiddenRelativeCount: [...relativeIds].filter((id) => !placedIds.has(id)).length,
    };
  });
  const cardsById = new Map(cards.map((card) => [card.personId, card]));
  return {
    cards,
    lines: [...cards.flatMap((card) => drawPartnerLines(graph, cardsById, card)), ...drawParentLines(graph, cardsById)],
    width: Math.max(...cards.map(({ x }) => x)) + COLUMN_WIDTH / 2,
    height: Math.max(...cards.map(({ y }) => y)) + ROW_HEIGHT / 2,
  };
}
