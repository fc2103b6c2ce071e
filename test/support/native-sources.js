// Reads the method lists of the app's native modules from their source text, so that no compiler is needed.

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export function readSources (directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => ({ path: join(directory, path), text: readFileSync(join(directory, path), 'utf8') }))
}

/** Returns `{ name, labels, parameters, isSync }` for each method that an RCT_EXTERN_MODULE file exports. */
export function parseObjectiveCMethods (text) {
  return text.split(/(?=RCT_EXTERN_\w*METHOD\()/).slice(1).map((declaration) => {
    const parts = [...declaration.matchAll(/(\w+)\s*:\s*\([^)]*\)\s*(\w+)/g)]
    return {
      name: declaration.match(/\(\s*(\w+)/)[1],
      labels: parts.map(([, label], index) => index === 0 ? '_' : label),
      parameters: parts.map(([, , parameter]) => parameter),
      isSync: declaration.startsWith('RCT_EXTERN__BLOCKING_SYNCHRONOUS')
    }
  })
}

/** Returns `{ name, labels }` for each `@objc func`. The labels make up its selector. */
export function parseSwiftMethods (text) {
  return [...text.matchAll(/@objc(?:\([^)]*\))?\s+func (\w+)\(([^)]*)\)/g)].map(([, name, parameterList]) => ({
    name,
    labels: [...parameterList.matchAll(/(?:^|,)\s*(\w+)(?: \w+)?:/g)].map(([, label]) => label)
  }))
}

/** Returns `{ name, parameters, isSync }` for each `@ReactMethod`. */
export function parseKotlinMethods (text) {
  const pattern = /@ReactMethod(\([^)]*\))?\s+(?:@\w+(?:\([^)]*\))?\s+)*fun (\w+)\(([^)]*)\)/g
  return [...text.matchAll(pattern)].map(([, options, name, parameterList]) => ({
    name,
    parameters: [...parameterList.matchAll(/(\w+):/g)].map(([, parameter]) => parameter),
    isSync: Boolean(options)
  }))
}
