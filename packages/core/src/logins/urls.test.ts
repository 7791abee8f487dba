import { getDisplayHost, toAbsoluteUrl } from './urls';

test.each([
  ['gas.example/login', 'https://gas.example/login'],
  ['router.example:8080', 'https://router.example:8080'],
  ['http://gas.example', 'http://gas.example'],
])('toAbsoluteUrl turns %s into %s', (url, expected) => {
  expect(toAbsoluteUrl(url)).toBe(expected);
});

test.each([
  ['https://ada:secret@www.gas.example:8443/login', 'gas.example'],
  ['android://aGFzaA==@com.example.gas/', 'com.example.gas'],
  ['the gas people', 'the gas people'],
])('getDisplayHost turns %s into %s', (url, expected) => {
  expect(getDisplayHost(url)).toBe(expected);
});
