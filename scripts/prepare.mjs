// npm runs this to make the package, for `npm pack` and for an install from a git URL.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

// These describe the outer npm command, and would send the install inside it astray.
const OUTER_OPTION = /^npm_config_(global|prefix|local_prefix|location|dry_run|json|omit)$/i;
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !OUTER_OPTION.test(name)),
);

// Standard output is left to `npm pack`, which prints the package's name there.
const { status } = spawnSync(process.execPath, [join(import.meta.dirname, 'build.mjs')], {
  env,
  stdio: ['ignore', process.stderr, process.stderr],
});
process.exit(status ?? 1);
