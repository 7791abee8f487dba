import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { sendErrorResponse } from '../../../server/src/http/errors';
import { serveAssociationFiles } from './associations';
import { compressJsonReplies } from './compression';
import { serveHealthChecks } from './health';
import { serveWebApp } from './web-app';

const INDEX_PAGE = '<!doctype html>';
const LARGE_REPLY = { text: 'a'.repeat(2_000) };
const PHONE_APPS = {
  appleAppId: 'ABCDE12345.example.vault',
  android: { packageName: 'example.vault', fingerprints: ['AB:CD'] },
};

const fastify = Fastify().setErrorHandler(sendErrorResponse);
let webDirectory;

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'family-vault-web-'));
  await mkdir(join(webDirectory, 'assets'));
  await writeFile(join(webDirectory, 'index.html'), INDEX_PAGE);
  await writeFile(join(webDirectory, 'assets/font.1a2b.ttf'), 'font');
  // As in production, the API's routes exist before the hooks are added.
  fastify.get('/api/large', () => LARGE_REPLY);
  compressJsonReplies(fastify);
  await serveWebApp(fastify, webDirectory);
  serveAssociationFiles(fastify, PHONE_APPS);
  serveHealthChecks(fastify, { query: () => Promise.reject(new Error('The database is down')) });
});

afterAll(() => rm(webDirectory, { recursive: true }));

function openPage(url) {
  return fastify.inject({ url, headers: { accept: 'text/html' } });
}

test('a screen’s address gets the index page, which is never cached', async () => {
  expect(await openPage('/vault/record?id=1')).toMatchObject({
    statusCode: 200,
    body: INDEX_PAGE,
    headers: { 'cache-control': 'no-cache' },
  });
});

test.each(['/api/unknown', '/_expo/static/js/web/old.js', '/.well-known/unknown'])('%s is not found', async (url) => {
  expect((await openPage(url)).statusCode).toBe(404);
});

test('a file with a content hash is cached for good', async () => {
  expect((await fastify.inject('/assets/font.1a2b.ttf')).headers['cache-control']).toContain('immutable');
});

test.each(['/', '/vault', '/api/large'])(
  'the policy of %s allows no inline, evaluated or foreign script',
  async (url) => {
    const directives = (await openPage(url)).headers['content-security-policy'].split(';');
    expect(directives).toEqual(expect.arrayContaining(["default-src 'none'", "script-src 'self' 'wasm-unsafe-eval'"]));
  },
);

test('a large JSON reply is compressed for a client that accepts gzip', async () => {
  const { rawPayload } = await fastify.inject({ url: '/api/large', headers: { 'accept-encoding': 'gzip, br' } });
  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(LARGE_REPLY);
});

test('a large JSON reply is plain for any other client', async () => {
  expect((await fastify.inject('/api/large')).json()).toEqual(LARGE_REPLY);
});

test('the Apple association file names the iOS app', async () => {
  const file = (await fastify.inject('/.well-known/apple-app-site-association')).json();
  expect(file.webcredentials).toEqual({ apps: ['ABCDE12345.example.vault'] });
});

test('the asset links file names the Android app and its certificate', async () => {
  expect((await fastify.inject('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { namespace: 'android_app', package_name: 'example.vault', sha256_cert_fingerprints: ['AB:CD'] },
    },
  ]);
});

test('without its database the server is live but not ready', async () => {
  expect((await fastify.inject('/health/live')).statusCode).toBe(200);
  expect((await fastify.inject('/health/ready')).statusCode).toBe(503);
});
