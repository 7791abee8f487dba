import { readVCardContacts } from '@vault/core/emergency';
import type { InspectFile } from './main';

export const inspectFile: InspectFile = readVCardContacts;
