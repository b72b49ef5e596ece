// Reads the native projects as data. Paths are relative to the project root, which is Jest's working directory.

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'
import { config } from '../../config.js'

export const APPLICATION_ID = 'app.cuemark.recorder'
export const FONT_DIRECTORY = 'src/assets/fonts'
export const REDIRECT_SCHEME = config.drive.redirectUri.split(':')[0]

export const readText = path => readFileSync(path, 'utf8')
export const readJson = path => JSON.parse(readText(path))

/** Throws if the file is not well-formed. */
export function readXml (path) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(path), 'text/xml')
}

/** Returns the paths of all files under `directory` whose names end with `suffix`. */
export function findFiles (directory, suffix) {
  return readdirSync(directory, { recursive: true }).filter(path => path.endsWith(suffix)).map(path => join(directory, path))
}

/** Returns the first capture group of each match. */
export function findMatches (text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1])
}
