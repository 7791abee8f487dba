import { splitWords, type TermMatcher } from './words';

/** Any match in the title outranks an exact match in the body. */
const TITLE_WEIGHT = 5;

export interface TextFields<Item> {
  getTitle(item: Item): string;
  getBody(item: Item): string;
}

/** The positions of the items that contain each word. */
class InvertedIndex {
  private readonly positionsByWord = new Map<string, number[]>();
  /** Every distinct word, in one string, so that a `TermMatcher` searches it like any other text. */
  private vocabulary = '';

  addText(position: number, text: string): void {
    for (const word of splitWords(text)) {
      const positions = this.positionsByWord.get(word);
      if (!positions) {
        this.positionsByWord.set(word, [position]);
        this.vocabulary += ` ${word}`;
      } else if (positions.at(-1) !== position) positions.push(position);
    }
  }

  raiseScores(scores: Uint8Array, matcher: TermMatcher, weight: number): void {
    for (const { word, score } of matcher.listMatches(this.vocabulary)) {
      for (const position of this.positionsByWord.get(word) ?? [])
        scores[position] = Math.max(scores[position] ?? 0, score * weight);
    }
  }
}

/** Items are searchable as soon as they are added: those not yet indexed are scanned, with the same result. */
export class TextIndex<Item> {
  /** By position; undefined after a removal. */
  readonly items: (Item | undefined)[] = [];
  private readonly titles = new InvertedIndex();
  private readonly bodies = new InvertedIndex();
  private indexedCount = 0;

  constructor(private readonly fields: TextFields<Item>) {}

  /** Returns the item's position. */
  addItem(item: Item): number {
    return this.items.push(item) - 1;
  }

  removeItem(position: number): void {
    this.items[position] = undefined;
  }

  isComplete(): boolean {
    return this.indexedCount === this.items.length;
  }

  indexNextItem(): void {
    const position = this.indexedCount++;
    const item = this.items[position];
    if (item === undefined) return;
    this.titles.addText(position, this.fields.getTitle(item));
    this.bodies.addText(position, this.fields.getBody(item));
  }

  /** The items that match every term, in groups of equal score, best first. */
  findItems(matchers: readonly TermMatcher[]): Item[][] {
    const scoresByTerm = matchers.map((matcher) => this.lookUpTerm(matcher));
    const itemsByScore: Item[][] = [];
    this.items.forEach((item, position) => {
      if (item === undefined) return;
      const score = position < this.indexedCount ? sumScores(scoresByTerm, position) : this.scanItem(item, matchers);
      if (score > 0) (itemsByScore[score] ??= []).push(item);
    });
    return Object.values(itemsByScore).reverse();
  }

  private lookUpTerm(matcher: TermMatcher): Uint8Array {
    const scores = new Uint8Array(this.indexedCount);
    this.titles.raiseScores(scores, matcher, TITLE_WEIGHT);
    this.bodies.raiseScores(scores, matcher, 1);
    return scores;
  }

  private scanItem(item: Item, matchers: readonly TermMatcher[]): number {
    const title = this.fields.getTitle(item);
    let body: string | undefined;
    let total = 0;
    for (const matcher of matchers) {
      const titleMatch = matcher.findBestMatch(title);
      if (titleMatch) {
        total += titleMatch.score * TITLE_WEIGHT;
        continue;
      }
      body ??= this.fields.getBody(item);
      const bodyMatch = matcher.findBestMatch(body);
      if (!bodyMatch) return 0;
      total += bodyMatch.score;
    }
    return total;
  }
}

/** Returns 0 unless every term has a score at `position`. */
function sumScores(scoresByTerm: readonly Uint8Array[], position: number): number {
  let total = 0;
  for (const scores of scoresByTerm) {
    const score = scores[position];
    if (!score) return 0;
    total += score;
  }
  return total;
}
