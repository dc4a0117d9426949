import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_MAIN = 'android/app/src/main';

export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Lists the project's own iOS files, without Pods and build output. */
export function listIosFiles(pattern) {
  return ['Pocketwise', 'PocketwiseWidgets', 'Shared'].flatMap(name =>
    listFiles(`ios/${name}`, pattern),
  );
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readElements(filePath, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return Array.from(
    parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName),
  );
}

export function readAttributes(filePath, tagName, attributeName) {
  return readElements(filePath, tagName).flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
