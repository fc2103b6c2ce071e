// `node cli/build-functions.js <package directory>`: bundles the Cloud Functions with the core modules that they share
// with the app, because a deployment uploads only their own package.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { build } from 'esbuild'

import { exitWithUsageError } from './command-arguments.js'

const [packageDirectory] = process.argv.slice(2)
if (!packageDirectory) exitWithUsageError('usage: node cli/build-functions.js <package directory>')

const { main, dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'))

await build({
  entryPoints: ['functions/index.js'],
  outfile: join(packageDirectory, main),
  external: Object.keys(dependencies),
  bundle: true,
  format: 'esm',
  platform: 'node'
})
