import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, indexSchema } from '../primitives';
import { defineRoute } from '../route';

/** Starts or resumes an upload. */
export const startUploadRoute = defineRoute({
  path: '/api/blobs',
  auth: 'ticket',
  request: z.object({ blobId: idSchema, chunkCount: z.int().min(1).max(LIMITS.chunksPerFile) }),
  response: z.object({ uploadedIndexes: z.array(indexSchema) }),
});

/** PUT and GET, with an `application/octet-stream` body. */
export function formatChunkPath(blobId: string, index: number | string): string {
  return `/api/blobs/${blobId}/${index}`;
}

export const chunkParametersSchema = z.object({
  blobId: idSchema,
  index: z.coerce.number().int().min(0).lt(LIMITS.chunksPerFile),
});
