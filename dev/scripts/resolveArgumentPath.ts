import path from 'node:path';

/** npm runs a script in the project's root, and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
