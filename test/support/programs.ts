import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns the value of `pathVariable` if it is set, else the first of `names` that is on PATH. */
export function findProgram(names: readonly string[], pathVariable: string): string | undefined {
  const environment: NodeJS.Dict<string> = process.env;
  const directories = (environment.PATH ?? '').split(delimiter);
  const candidates = names.flatMap((name) => directories.map((directory) => join(directory, name)));
  return environment[pathVariable] || candidates.find((candidate) => existsSync(candidate));
}

/**
 * Finds a program beyond the README's prerequisites, on PATH or by a variable such as `RCLONE_PATH`.
 * Without it the caller skips its tests, unless `REQUIRE_ALL_PROGRAMS=1`, which makes this throw.
 */
export function findOptionalProgram(name: string): string | undefined {
  const pathVariable = `${name.toUpperCase().replaceAll('-', '_')}_PATH`;
  const path = findProgram([name], pathVariable);
  if (!path && process.env.REQUIRE_ALL_PROGRAMS === '1')
    throw new Error(`REQUIRE_ALL_PROGRAMS is 1, but ${name} is not on PATH and ${pathVariable} is not set.`);
  return path;
}
