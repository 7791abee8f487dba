/** Order matters: Edge also names Chrome, Chrome names Safari, and Android names Linux. */
const BROWSERS = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  FxiOS: 'Firefox',
  CriOS: 'Chrome',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  CrOS: 'Chromebook',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

function findName(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([token]) => navigator.userAgent.includes(token))?.[1];
}

export function getBrowserDeviceName(): string {
  return `${findName(BROWSERS) ?? 'Browser'} on ${findName(SYSTEMS) ?? 'a computer'}`;
}
