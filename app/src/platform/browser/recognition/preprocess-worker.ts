// The entry point of a web worker. `web/static-assets.ts` bundles it.
import type { Bytes } from '@vault/core';
import { preprocessPage } from './preprocess';

addEventListener('message', (event: MessageEvent<Bytes>) => {
  // Unlike a rejection, a reported error reaches the page as the worker's "error" event.
  preprocessPage(event.data).then((page) => postMessage(page), reportError);
});
