import { join } from 'node:path';
import { buildWebApp } from '../../../app/web/build';

/** Set `SKIP_WEB_BUILD=1` to run the tests again on the previous build. */
export default async function buildTestApp(): Promise<void> {
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp(join(__dirname, '../..'));
}
