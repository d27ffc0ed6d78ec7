import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

registerDynamicLanguage({ kotlin, swift });

const GENERATED = ['Pods', 'build', '.gradle', '.cxx'];

export const app = join(import.meta.dirname, '../..');

export const read = (path) => readFileSync(join(app, path), 'utf8');

export function filesIn(folders, pattern) {
  return folders.flatMap((folder) =>
    readdirSync(join(app, folder), { withFileTypes: true }).flatMap((entry) => {
      const path = `${folder}/${entry.name}`;
      if (!entry.isDirectory()) return pattern.test(path) ? [path] : [];
      return GENERATED.includes(entry.name) ? [] : filesIn([path], pattern);
    }),
  );
}

/** All of our own code that calls on the phone. */
export const deviceCode = filesIn(['src/native', 'modules', 'ios', 'android'], /\.(tsx?|swift|kt)$/)
  .filter((path) => !/\.(test|web)\.|\/browser\//.test(path))
  .map(read)
  .join('\n');

/** The declarations whose sign appears in that code. */
export const neededOf = (signs) =>
  Object.keys(signs).filter((declaration) => signs[declaration].test(deviceCode));

export function requireAll(what, needed, declared = []) {
  const missing = needed.filter((name) => !declared.includes(name));
  if (missing.length > 0) throw new Error(`Missing from ${what}: ${missing.join(', ')}`);
}

/** The parser goes on after a fault, and leaves an error or an empty token in its place. */
function firstFault(node) {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? node : node.children().map(firstFault).find(Boolean);
}

export function checkSyntax(language, path) {
  const fault = firstFault(parse(language, read(path)).root());
  if (fault) throw new Error(`Syntax error at ${path}:${fault.range().start.line + 1}`);
}

export function parseXml(path) {
  const errorHandler = (_level, message) => {
    throw new Error(`${path}: ${message}`);
  };
  return new DOMParser({ locator: {}, errorHandler }).parseFromString(read(path), 'text/xml');
}
