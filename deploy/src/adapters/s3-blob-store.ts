import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { BlobStore } from '@vault/server';
import { SERVICE_TIMEOUT_MS } from './timeout';

export interface S3Settings {
  /** Absent for Amazon S3. */
  endpoint?: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The SDK retries throttling, 5xx replies and network errors with backoff. */
export function createS3BlobStore({ endpoint, region, bucket, accessKeyId, secretAccessKey }: S3Settings): BlobStore {
  const client = new S3Client({
    endpoint,
    region,
    forcePathStyle: endpoint !== undefined,
    // With explicit credentials and defaults mode, the SDK never asks a metadata service for them.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Several S3 stores lack the SDK's default checksums. Clients verify each chunk's hash anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: SERVICE_TIMEOUT_MS, socketTimeout: SERVICE_TIMEOUT_MS },
  });
  return {
    async putChunk(key, bytes) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes }));
    },
    async getChunk(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return await Body?.transformToByteArray();
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async deleteChunks(keys) {
      // `DeleteObjects` would be one request, but it requires one of those checksums.
      await Promise.all(keys.map((key) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))));
    },
  };
}
