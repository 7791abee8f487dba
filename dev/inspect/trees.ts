import { readGedcom } from '@vault/core/tree';
import type { InspectFile } from './main';

export const inspectFile: InspectFile = (bytes) => readGedcom(bytes).people.map(({ data }) => data);
