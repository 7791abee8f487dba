import { registerRootComponent } from 'expo';
import type { Platform } from '../platform/ports';
import { App } from './app';

/** The last line of every entry point. */
export function registerApp(platform: Platform): void {
  registerRootComponent(() => <App platform={platform} />);
}
