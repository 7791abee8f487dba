// About 450 KB: load this module with `import()` only.
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

/** Bounds the cost of scoring one password. */
const MAX_SCORED_LENGTH = 64;

export { dictionary };
export const zxcvbn = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: MAX_SCORED_LENGTH });
