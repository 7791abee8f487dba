import type { Bytes } from '@vault/crypto';
import {
  errorResponseSchema,
  formatChunkPath,
  ProtocolError,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@vault/protocol';
import type * as z from 'zod';
import { VaultError } from './errors';
import type { ClientPorts, HttpRequest, Network } from './ports';

const RESPONSE_TIMEOUT_MS = 60_000;
/** Allows a full page or batch, or several chunks at once, on a connection of about 100 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const SMALL_BODY_LENGTH = 100_000;

type HttpResponse = Awaited<ReturnType<Network['fetch']>>;

function parseJson<Schema extends z.ZodType>(schema: Schema, text: string): z.infer<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Calls the server. A refusal is a `ProtocolError`; no answer is the `VaultError` "server-unreachable". */
export class Api {
  constructor(
    private readonly ports: Pick<ClientPorts, 'network' | 'clock'>,
    public token?: string,
  ) {}

  async call<R extends Route>(route: R, request: RequestOf<R>): Promise<ResponseOf<R>> {
    // Parsing drops every field that the route does not declare, PRF outputs in particular.
    const body = JSON.stringify(route.request.parse(request));
    const text = await this.sendRequest(route.path, { method: 'POST', body }, (response) => response.text());
    const response = parseJson(route.response, text);
    if (response === undefined)
      throw new VaultError('server-unreachable', `The response of ${route.path} does not match its schema`);
    return response as ResponseOf<R>;
  }

  async uploadChunk(blobId: string, index: number, body: Bytes): Promise<void> {
    await this.sendRequest(formatChunkPath(blobId, index), { method: 'PUT', body }, (response) => response.text());
  }

  async downloadChunk(blobId: string, index: number): Promise<Bytes> {
    return new Uint8Array(
      await this.sendRequest(formatChunkPath(blobId, index), { method: 'GET' }, (response) => response.arrayBuffer()),
    );
  }

  private async sendRequest<Body>(
    path: string,
    request: Pick<HttpRequest, 'method' | 'body'>,
    readBody: (response: HttpResponse) => Promise<Body>,
  ): Promise<Body> {
    const { network, clock } = this.ports;
    const headers: Record<string, string> = {};
    if (this.token) headers.authorization = `Bearer ${this.token}`;
    if (request.body)
      headers['content-type'] = typeof request.body === 'string' ? 'application/json' : 'application/octet-stream';
    const controller = new AbortController();
    const startTimeout = (delayMs: number) => clock.setTimer(() => controller.abort(), delayMs);
    let cancelTimeout = startTimeout(
      (request.body?.length ?? 0) > SMALL_BODY_LENGTH ? TRANSFER_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
    );
    try {
      const response = await network.fetch(network.serverUrl + path, {
        ...request,
        headers,
        signal: controller.signal,
      });
      cancelTimeout();
      cancelTimeout = startTimeout(TRANSFER_TIMEOUT_MS);
      if (response.ok) return await readBody(response);
      const refusal = parseJson(errorResponseSchema, await response.text());
      throw refusal ? new ProtocolError(refusal.code, refusal.message) : new Error(`HTTP status ${response.status}`);
    } catch (error) {
      throw error instanceof ProtocolError
        ? error
        : new VaultError('server-unreachable', `${request.method} ${path} failed`, error);
    } finally {
      cancelTimeout();
    }
  }
}
