import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { settingNames } from './settings';
import { failSetup } from './setup-error';

type Environment = Record<string, string | undefined>;

function readText(path: string): string {
  try {
    // Unlike `readFileSync`, this drops the byte order mark that some editors write.
    return new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    return failSetup('the settings file')(error);
  }
}

/** Node would take a `#` within a password for a comment. A shell does not, and nor do we. */
const quoteHashes = (text: string) => text.replace(/^(\w+=)([^\s"'`#]+#[^\s`]*)/gm, '$1`$2`');

/** Adds the `NAME=value` lines of a file. The environment wins where both give a value. */
export function withSettingsFile(environment: Environment, path: string | undefined): Environment {
  if (!path) return environment;
  const fromFile = parseEnv(quoteHashes(readText(path))) as Environment;
  for (const name of Object.keys(fromFile)) {
    // A broken line can run into a secret, so only its first word is repeated.
    if (!settingNames.includes(name))
      console.error(`${/\w*/.exec(name)?.[0]} in ${path} is not a setting, and is ignored.`);
  }
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  return { ...fromFile, ...Object.fromEntries(given) };
}
