import { checkPasswordHealth, estimateStrength } from './health';

const STRONG_PASSWORD = 'vT7#qWm4-Zk9rDx2&hPe';

function checkPasswords(passwords, options?) {
  return checkPasswordHealth(
    passwords.map((password, index) => ({ id: index, data: { password } })),
    options,
  );
}

test.each([
  ['P@ssw0rd123!', 'weak'],
  ['qwertyuiopasdfgh', 'weak'],
  ['a'.repeat(100_000), 'weak'],
  [STRONG_PASSWORD, 'strong'],
  ['pebble-kettle-orchard-swift', 'strong'],
])('estimates the strength of sample %#', async (password, expected) => {
  expect(await estimateStrength(password)).toBe(expected);
});

test('groups the logins that share a password', async () => {
  const { reusedGroups } = await checkPasswords([STRONG_PASSWORD, 'other', STRONG_PASSWORD]);
  expect(reusedGroups).toMatchObject([[{ id: 0 }, { id: 2 }]]);
});

test('ignores logins without a password', async () => {
  expect(await checkPasswords(['', ''])).toEqual({
    checkedCount: 0,
    healthyCount: 0,
    weakLogins: [],
    reusedGroups: [],
  });
});

test('counts a login that is both weak and reused once', async () => {
  expect(await checkPasswords(['letmein', 'letmein', STRONG_PASSWORD])).toMatchObject({
    checkedCount: 3,
    healthyCount: 1,
  });
});

test('stops when aborted', async () => {
  await expect(checkPasswords(['letmein'], { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
});
