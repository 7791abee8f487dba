import { startUploadRoute } from '@vault/protocol';
import pMap from 'p-map';
import type { Api } from '../api';
import { readLocalChunk } from '../files/local-blobs';
import type { FileStore } from '../ports';
import type { BlobUpload } from '../records/outbox';

const CONCURRENT_UPLOAD_COUNT = 3;

/** Sends each chunk that the device has and the server lacks, so an interrupted upload resumes. */
export async function uploadBlobs(
  api: Api,
  files: FileStore,
  uploads: readonly BlobUpload[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = uploads.reduce((sum, { chunkCount }) => sum + chunkCount, 0);
  let doneCount = 0;
  for (const { blobId, chunkCount } of uploads) {
    const { uploadedIndexes } = await api.call(startUploadRoute, { blobId, chunkCount });
    await pMap(
      Array.from({ length: chunkCount }, (_, index) => index),
      async (index) => {
        const chunk = uploadedIndexes.includes(index) ? undefined : await readLocalChunk(files, blobId, index);
        if (chunk) await api.uploadChunk(blobId, index, chunk);
        onProgress?.(++doneCount / totalCount);
      },
      { concurrency: CONCURRENT_UPLOAD_COUNT },
    );
  }
}
