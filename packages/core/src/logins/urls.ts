/** A colon that is followed by a digit starts a port number. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** Addresses are stored as they were typed, often without a scheme. */
export function toAbsoluteUrl(url: string): string {
  return SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

/** The host name without "www.", or `url` itself if it has none. */
export function getDisplayHost(url: string): string {
  try {
    return new URL(toAbsoluteUrl(url)).hostname.replace(/^www\./, '') || url;
  } catch {
    return url;
  }
}
