// Which entry point each native build bundles. Xcode's phase runs here with React Native's own scripts.

import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { after, test } from 'node:test'

import { XcodeProject } from '@bacons/xcode'

const STORE_ARGUMENTS = /--config metro\.config\.cjs --entry-file index\.js --platform ios --dev false/
const DEV_ENTRY_PATH = 'dev/device/index.js'
const DEV_CONFIG_PATH = 'dev/device/metro.config.cjs'

const project = XcodeProject.open('ios/Tallycut.xcodeproj/project.pbxproj').rootObject.props
const directory = mkdtempSync(join(tmpdir(), 'tallycut-xcode-'))
after(() => rmSync(directory, { recursive: true }))

/** The bundler is replaced by a script that prints its arguments. */
function runBundlePhase (buildSettings, localEnvironmentText = '') {
  const { shellScript } = project.targets.flatMap(({ props }) => props.buildPhases)
    .find(({ props }) => props.name === 'Bundle React Native code and images').props
  writeFileSync(join(directory, '.xcode.env.local'), localEnvironmentText)
  writeFileSync(join(directory, 'bundler.cjs'), 'console.log(...process.argv)')
  writeFileSync(join(directory, 'main.jsbundle'), '')
  const env = {
    PATH: process.env.PATH,
    SRCROOT: resolve('ios'),
    PROJECT_DIR: resolve('ios'),
    REACT_NATIVE_PATH: resolve('node_modules/react-native'),
    CONFIGURATION: 'Release',
    CONFIGURATION_BUILD_DIR: directory,
    PODFILE_DIR: directory,
    CLI_PATH: join(directory, 'bundler.cjs'),
    HERMES_CLI_PATH: 'true',
    ...buildSettings
  }
  return spawnSync('sh', ['-c', shellScript], { env, encoding: 'utf8' })
}

test("the dev-store command's build setting makes a Release build bundle the dev entry point", () => {
  const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'))
  const [, name, value] = /--mode Release .* (\w+)=(\w+)"/.exec(scripts['ios:dev-store'])
  const { status, stdout } = runBundlePhase({ ACTION: 'build', [name]: value })
  assert.equal(status, 0)
  assert.ok(
    stdout.includes(`--config ${DEV_CONFIG_PATH} --entry-file ${DEV_ENTRY_PATH} --platform ios --dev false`), stdout
  )
})

test('an archive bundles index.js, whatever entry file the environment names', () => {
  const exportLine = `export ENTRY_FILE=${DEV_ENTRY_PATH} BUNDLE_CONFIG=${DEV_CONFIG_PATH}`
  for (const text of ['', exportLine]) assert.match(runBundlePhase({ ACTION: 'install' }, text).stdout, STORE_ARGUMENTS)
})

test('an archive that asks for the dev store fails', () => {
  for (const { status, stderr } of [
    runBundlePhase({ ACTION: 'install', TALLYCUT_DEV_STORE: 'YES' }),
    runBundlePhase({ ACTION: 'install' }, 'export TALLYCUT_DEV_STORE=YES')
  ]) {
    assert.equal(status, 1)
    assert.match(stderr, /an archive cannot contain the dev store/)
  }
})

test("the root Metro configuration blocks every file of dev/, and none of the app's", () => {
  const { blockList } = createRequire(import.meta.url)(resolve('metro.config.cjs')).resolver
  const isBlocked = (path) => blockList.some((pattern) => pattern.test(path))
  const listPaths = (name) => readdirSync(name, { recursive: true }).map((path) => resolve(name, path))
  assert.deepEqual([listPaths('dev').every(isBlocked), listPaths('src').some(isBlocked)], [true, false])
})

test('Gradle gives the dev configuration only to the variant that has a debug key and another id', () => {
  const gradleText = readFileSync('android/app/build.gradle', 'utf8')
  const [taskBlock] = /tasks\.named\("createBundleDevStoreJsAndAssets"\) \{[^}]*\}/.exec(gradleText)
  for (const path of [DEV_ENTRY_PATH, DEV_CONFIG_PATH]) assert.ok(taskBlock.includes(`file("../../${path}")`), path)
  assert.doesNotMatch(gradleText.replace(taskBlock, ''), /entryFile|bundleConfig|dev\//)
  assert.match(gradleText, /devStore \{[^}]*applicationIdSuffix "\.dev"[^}]*signingConfig signingConfigs\.debug/)
})

test('the iOS bundle id is set in Tallycut.xcconfig alone', () => {
  const [, bundleId] = /^TALLYCUT_BUNDLE_ID = (.+)$/m.exec(readFileSync('ios/Tallycut.xcconfig', 'utf8'))
  for (const { props } of project.buildConfigurationList.props.buildConfigurations) {
    assert.equal(props.baseConfigurationReference.props.path, 'Tallycut.xcconfig')
  }
  for (const path of ['Tallycut.xcodeproj/project.pbxproj', 'Tallycut/Info.plist', 'TallycutWatch/Info.plist']) {
    assert.equal(readFileSync(`ios/${path}`, 'utf8').includes(bundleId), false, path)
  }
})
