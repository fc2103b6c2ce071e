// Reads the method lists of the app's native modules from their source text, so that no compiler is needed.

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export function readSources (directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => ({ path: join(directory, path), text: readFileSync(join(directory, path), 'utf8') }))
}

/** `path` is relative to ios/Tallycut. */
export const readSwiftSource = (path) => readFileSync(new URL(`../../ios/Tallycut/${path}`, import.meta.url), 'utf8')

/** `path` is relative to the package app.tallycut. */
export const readKotlinSource = (path) =>
  readFileSync(new URL(`../../android/app/src/main/java/app/tallycut/${path}`, import.meta.url), 'utf8')

/** Returns `{ name, labels, parameters, types, isSync }` for each method that an RCT_EXTERN_MODULE file exports. */
export function parseObjectiveCMethods (text) {
  return text.split(/(?=RCT_EXTERN_\w*METHOD\()/).slice(1).map((declaration) => {
    const parts = [...declaration.matchAll(/(\w+)\s*:\s*\(([^)]*)\)\s*(\w+)/g)]
    return {
      name: declaration.match(/\(\s*(\w+)/)[1],
      labels: parts.map(([, label], index) => index === 0 ? '_' : label),
      parameters: parts.map(([, , , parameter]) => parameter),
      types: parts.map(([, , type]) => type),
      isSync: declaration.startsWith('RCT_EXTERN__BLOCKING_SYNCHRONOUS')
    }
  })
}

/** Returns each `@objc func`. `suffix` is the text between its parameters and its body: effects and a return type. */
export function parseSwiftMethods (text) {
  const pattern = /@objc(?:\(([^)]*)\))?\s+(?:private\s+)?func (\w+)\(([^)]*)\)([^{]*)/g
  return [...text.matchAll(pattern)].map(([, explicitSelector, name, parameterList, suffix]) => {
    const parts = [...parameterList.matchAll(/(?:^|,)\s*(\w+)(?: \w+)?:\s*(?:@escaping )?([^,]+)/g)]
    const labels = parts.map(([, label]) => label)
    return { name, explicitSelector, labels, types: parts.map(([, , type]) => type.trim()), suffix: suffix.trim() }
  })
}

/** Returns `{ name, parameters, types, isSync }` for each `@ReactMethod`. */
export function parseKotlinMethods (text) {
  const pattern = /@ReactMethod(\([^)]*\))?\s+(?:@\w+(?:\([^)]*\))?\s+)*fun (\w+)\(([^)]*)\)/g
  return [...text.matchAll(pattern)].map(([, options, name, parameterList]) => {
    const parts = [...parameterList.matchAll(/(\w+): ([^,\s]+)/g)]
    const parameters = parts.map(([, parameter]) => parameter)
    return { name, parameters, types: parts.map(([, , type]) => type), isSync: Boolean(options) }
  })
}
