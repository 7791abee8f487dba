// Runs before the watching dev server, which would keep running after a failed start.
import { checkDatabaseAccess } from './local-database';

checkDatabaseAccess().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
