import { TestPhone } from './support/phone';

describe('the SQLite store', () => {
  test('returns what an earlier launch wrote', async () => {
    const phone = new TestPhone();
    await phone.createPlatform().store.writeRows([{ table: 'records', key: "it's.1", value: 'first' }]);

    const rows = await phone.createPlatform().store.readRows('records', ["it's.1", 'missing']);

    expect(rows).toEqual(new Map([["it's.1", 'first']]));
  });

  test('keeps equal keys of different tables apart', async () => {
    const { store } = new TestPhone().createPlatform();
    await store.writeRows([
      { table: 'records', key: 'a', value: 'record' },
      { table: 'outbox', key: 'a', value: 'queued' },
    ]);

    await store.writeRows([{ table: 'outbox', key: 'a', value: null }]);

    expect(await store.readTable('records')).toEqual(new Map([['a', 'record']]));
    expect(await store.readTable('outbox')).toEqual(new Map());
  });

  test.each([0, 500_000, 6_000_001])('returns a value of %i characters unchanged', async (length) => {
    const { store } = new TestPhone().createPlatform();
    const value = '0123456'.repeat(Math.ceil(length / 7)).slice(0, length);

    await store.writeRows([{ table: 'outbox', key: 'a', value }]);

    expect((await store.readTable('outbox')).get('a') === value).toBe(true);
  });

  test('leaves nothing of a long value that a short one replaces', async () => {
    const { store } = new TestPhone().createPlatform();
    await store.writeRows([{ table: 'records', key: 'a', value: 'x'.repeat(500_010) }]);

    await store.writeRows([{ table: 'records', key: 'a', value: 'short' }]);

    expect(await store.readTable('records')).toEqual(new Map([['a', 'short']]));
  });

  test('is empty after deleteAll', async () => {
    const { store } = new TestPhone().createPlatform();
    await store.writeRows([{ table: 'account', key: 'device', value: 'ticket' }]);

    await store.deleteAll();

    expect(await store.readTable('account')).toEqual(new Map());
  });
});

describe('the file store', () => {
  test('deletes one directory and keeps the others', async () => {
    const { files } = new TestPhone().createPlatform();
    await files.writeFile('blob-a', '0', Uint8Array.of(1));
    await files.writeFile('blob-b', '0', Uint8Array.of(2));

    await files.deleteDirectory('blob-a');

    expect(await files.readFile('blob-a', '0')).toBeUndefined();
    expect(await files.readFile('blob-b', '0')).toEqual(Uint8Array.of(2));
  });

  test('accepts deleteAll before anything was written', async () => {
    await expect(new TestPhone().createPlatform().files.deleteAll()).resolves.toBeUndefined();
  });
});
