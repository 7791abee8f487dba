import { randomBytes } from 'node:crypto';
import { createInvite, PRIVATE_SHARING, shareRecord } from '@vault/core';
import fc from 'fast-check';
import * as z from 'zod';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument } from '../support/records';
import { applyMutation, listFields, mutation } from './mutation';

const RUNS_PER_ROUTE = Number(process.env.RUNS ?? 25);
const SEED = Number(process.env.SEED ?? 1);
const SCALARS = { boolean: fc.boolean(), null: fc.constant(null), number: fc.double() };

const harness = setUpHarness();

/** Values that fit a JSON Schema. Strings often come from `knownStrings`, so that requests name things that exist. */
function createArbitrary(schema, knownStrings) {
  const convert = (child) => createArbitrary(child, knownStrings);
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(convert));
  if (schema.type === 'array')
    return fc.array(convert(schema.items), { minLength: schema.minItems ?? 0, maxLength: (schema.minItems ?? 0) + 2 });
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'object') {
    return fc.record(
      Object.fromEntries(Object.entries(schema.properties ?? {}).map(([name, child]) => [name, convert(child)])),
    );
  }
  if (schema.type !== 'string') return SCALARS[schema.type] ?? fc.jsonValue();
  const pattern = new RegExp(schema.pattern ?? '');
  const matches = knownStrings.filter((text) => pattern.test(text));
  return fc.oneof(
    schema.pattern ? fc.stringMatching(pattern) : fc.string({ unit: 'binary' }),
    ...(matches.length > 0 ? [fc.constantFrom(...matches)] : []),
  );
}

/** Returns a member, and the valid requests that their device has made. */
async function recordRequests() {
  const [ada] = await harness.createFamily(['Ada']);
  const requests = [];
  ada.interceptor = (path, { body }, forward) => {
    if (typeof body === 'string') requests.push({ path, body: JSON.parse(body) });
    return forward();
  };
  const document = await createDocument(ada, randomBytes(100));
  await ada.sync();
  await syncAll(ada, await harness.addMember(ada, 'Ben'));
  await createInvite(ada.session);
  await shareRecord(ada.session, document, PRIVATE_SHARING);
  await ada.sync();
  return { ada, requests };
}

function postJson(url, token, payload) {
  return harness.server.fastify.inject({
    method: 'POST',
    url,
    payload,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
}

function expectClearAnswer(path, response) {
  if (response.statusCode === 200) return;
  expect({ path, ...response.json() }).toEqual({
    path,
    code: expect.not.stringMatching('internal'),
    message: expect.any(String),
  });
}

test(
  'every route answers generated and damaged requests with success or a clear refusal',
  async () => {
    const { ada, requests } = await recordRequests();
    const knownStrings = [...new Set(listFields(requests).map(({ parent, key }) => parent[key]))].filter(
      (value) => typeof value === 'string',
    );
    let { token } = ada.session.api;
    for (const { path, request } of harness.server.routes) {
      const recorded = requests.filter((candidate) => candidate.path === path).map(({ body }) => fc.constant(body));
      const bodies = fc.oneof(
        createArbitrary(z.toJSONSchema(request, { io: 'input', unrepresentable: 'any' }), knownStrings),
        ...recorded,
      );
      const property = fc.asyncProperty(bodies, fc.option(mutation, { freq: 3 }), async (body, change) => {
        const response = await postJson(
          path,
          token,
          JSON.stringify(change ? applyMutation(body, change, requests) : body),
        );
        expectClearAnswer(path, response);
        if (response.json().code === 'device-revoked') ({ token } = (await harness.addDevice(ada)).session.api);
      });
      await fc.assert(property, {
        seed: SEED,
        numRuns: RUNS_PER_ROUTE,
        includeErrorInReport: true,
        endOnFailure: true,
      });
    }
  },
  120_000 + RUNS_PER_ROUTE * 5_000,
);

test.each([
  ['empty', ''],
  ['not JSON', '{"a":'],
  ['not an object', '7'],
  ['a prototype pollution attempt', '{"__proto__":{"isAdmin":true}}'],
  ['nested 100,000 deep', '['.repeat(100_000) + ']'.repeat(100_000)],
])('every route refuses a body that is %s', async (_name, payload) => {
  const [ada] = await harness.createFamily(['Ada']);
  for (const { path } of harness.server.routes) {
    const { code } = (await postJson(path, ada.session.api.token, payload)).json();
    expect({ path, code }).toEqual({ path, code: expect.stringMatching(/invalid-request|too-large/) });
  }
});
