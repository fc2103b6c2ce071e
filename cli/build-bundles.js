// `npm run bundle`: makes both Metro release bundles in build/, compiles them with hermesc, and fails if either
// contains a project file from outside src/.

import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { relative } from 'node:path'

import { buildBundleIfStale, PLATFORMS } from './release-bundles.js'

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform]
}/hermesc`
const EXCLUDED_SOURCE_PATTERN = /^(bench|cli|desktop|dev|functions|test)[\\/]/

for (const platform of PLATFORMS) {
  const bundlePath = await buildBundleIfStale(platform)
  const excludedSources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources
    .map((source) => relative('.', source))
    .filter((source) => EXCLUDED_SOURCE_PATTERN.test(source))
  if (excludedSources.length > 0) throw new Error(`${bundlePath} contains ${excludedSources.join(', ')}`)

  execFileSync(
    HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], { stdio: 'inherit' }
  )
  console.log(`Compiled ${bundlePath}.hbc`)
}
