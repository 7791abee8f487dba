// Splits text into words, and finds the words that match a query term.
const MATCH_SCORES = { exact: 4, prefix: 3, infix: 2, oneEdit: 1 } as const;

const MIN_INFIX_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 4;
/** Scripts from here on, such as Chinese and Japanese, put no space between words. */
const FIRST_UNSPACED_CODE = 0x3040;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

const NEEDS_NORMALIZATION = /[\u00c0-\uffff]/;

/** Removes case and accents. */
export function foldText(text: string): string {
  if (!NEEDS_NORMALIZATION.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ßæœøłđı]/g, (character) => LETTER_REPLACEMENTS[character] ?? '');
}

/** Ignores case and accents. It avoids `Intl.Collator`, whose every comparison is a native call on Hermes. */
export function compareFoldedText(a: string, b: string): number {
  const foldedA = foldText(a);
  const foldedB = foldText(b);
  if (foldedA > foldedB) return 1;
  return foldedA === foldedB ? 0 : -1;
}

/** False outside the text. The excluded ranges are Unicode's blocks of punctuation and symbols. */
function isWordCharacter(foldedText: string, index: number): boolean {
  if (index < 0 || index >= foldedText.length) return false;
  const code = foldedText.charCodeAt(index);
  if (code < 0xc0) return (code >= 0x61 && code <= 0x7a) || (code >= 0x30 && code <= 0x39);
  return code < 0x2000 || (code >= FIRST_UNSPACED_CODE && code < 0xfe00);
}

function findWordStart(foldedText: string, index: number): number {
  let start = index;
  while (isWordCharacter(foldedText, start - 1)) start--;
  return start;
}

function findWordEnd(foldedText: string, index: number): number {
  let end = index;
  while (isWordCharacter(foldedText, end)) end++;
  return end;
}

/** The folded words of `text`, with repeats. */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text);
  const words: string[] = [];
  for (let start = 0; start < foldedText.length;) {
    const end = findWordEnd(foldedText, start);
    if (end > start) words.push(foldedText.slice(start, end));
    start = end + 1;
  }
  return words;
}

/** Whether one substitution, insertion or deletion turns `a` into `b`. */
function isOneEditApart(a: string, b: string): boolean {
  const maxLength = Math.max(a.length, b.length);
  const minLength = Math.min(a.length, b.length);
  if (maxLength - minLength > 1) return false;
  let prefixLength = 0;
  while (prefixLength < minLength && a[prefixLength] === b[prefixLength]) prefixLength++;
  const suffixLength = maxLength - prefixLength - 1;
  return a.endsWith(b.slice(b.length - suffixLength));
}

function scoreWord(word: string, term: string): number {
  const offset = word.indexOf(term);
  if (offset === 0) return word.length === term.length ? MATCH_SCORES.exact : MATCH_SCORES.prefix;
  if (offset > 0)
    return term.length >= MIN_INFIX_LENGTH || term.charCodeAt(0) >= FIRST_UNSPACED_CODE ? MATCH_SCORES.infix : 0;
  if (term.length < MIN_ONE_EDIT_LENGTH || !isOneEditApart(word, term)) return 0;
  // 2026 is another number than 2027, but 2O27 is a misreading of it.
  return /^\d+$/.test(word + term) ? 0 : MATCH_SCORES.oneEdit;
}

/** Every word that matches `term` contains one of these, because one edit leaves one half of `term` intact. */
function listAnchors(term: string): string[] {
  if (term.length < MIN_ONE_EDIT_LENGTH) return [term];
  const middle = Math.floor(term.length / 2);
  return [term.slice(0, middle), term.slice(middle)];
}

export interface WordMatch {
  word: string;
  start: number;
  score: number;
}

export class TermMatcher {
  private readonly anchors: string[];
  /** Matches every text that can contain an anchor once it is folded. */
  private readonly candidatePattern: RegExp;

  /** `term` is a word from `splitWords`, so none of its characters is special in a pattern. */
  constructor(private readonly term: string) {
    this.anchors = listAnchors(term);
    this.candidatePattern = new RegExp([...this.anchors, NEEDS_NORMALIZATION.source].join('|'), 'i');
  }

  /** Each matching word, in no order. */
  listMatches(foldedText: string): WordMatch[] {
    const { anchors, term } = this;
    const matches: WordMatch[] = [];
    for (const anchor of anchors) {
      for (let index = foldedText.indexOf(anchor); index >= 0;) {
        const start = findWordStart(foldedText, index);
        const end = findWordEnd(foldedText, index + anchor.length);
        const word = foldedText.slice(start, end);
        const score = scoreWord(word, term);
        // A word that contains both anchors is reported for the first only.
        if (score > 0 && anchors.find((other) => word.includes(other)) === anchor) matches.push({ word, start, score });
        index = foldedText.indexOf(anchor, end);
      }
    }
    return matches;
  }

  /** Takes text that is not folded yet. */
  findBestMatch(text: string): WordMatch | undefined {
    if (!this.candidatePattern.test(text)) return undefined;
    let best: WordMatch | undefined;
    for (const match of this.listMatches(foldText(text))) if (match.score > (best?.score ?? 0)) best = match;
    return best;
  }
}
