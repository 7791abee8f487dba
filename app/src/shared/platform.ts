import { createContext, use, useEffect } from 'react';
import type { Platform } from '../platform/ports';
import { useObservable } from './observable';

export const PlatformContext = createContext<Platform | undefined>(undefined);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('PlatformContext has no provider');
  return platform;
}

export function useScreenshotBlock(isBlocked = true): void {
  const { screenGuard } = usePlatform();
  useEffect(() => (isBlocked ? screenGuard.blockScreenshots() : undefined), [screenGuard, isBlocked]);
}

/** The one-time code in the link that opened the app, if that link's path is `path`. */
export function useLinkCode(path: string): string | undefined {
  const [address, code] = useObservable(usePlatform().links.latestUrl)?.split('#') ?? [];
  return address?.endsWith(path) ? code : undefined;
}
