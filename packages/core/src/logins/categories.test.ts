import { formatWifiQrPayload } from './categories';

test('a Wi-Fi payload escapes its separators', () => {
  expect(formatWifiQrPayload('Home; upstairs', 'a:b\\c')).toBe('WIFI:S:Home\\; upstairs;T:WPA;P:a\\:b\\\\c;;');
});

test('a Wi-Fi payload without a password is for an open network', () => {
  expect(formatWifiQrPayload('Guest', '')).toBe('WIFI:S:Guest;T:nopass;;');
});
