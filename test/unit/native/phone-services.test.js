import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import { compileFunction } from 'node:vm'

import { build } from 'esbuild'

const CONTRACT_DIRECTORY = 'src/core/foundation/services'
const CONTRACT_FILE_NAMES = readdirSync(CONTRACT_DIRECTORY).filter((fileName) => fileName !== 'camera-settings.js')
const DEVICE_LIBRARIES = ['react-native*', '@react-native*', '@dr.pogodin/*', '@notifee/*', '@shopify/*', 'firebase/*']

const { outputFiles: [bundle] } = await build({
  entryPoints: ['src/platform/services.js'],
  bundle: true,
  write: false,
  format: 'cjs',
  external: DEVICE_LIBRARIES,
  jsx: 'automatic'
})

const convertToCamelCase = (name) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase())

/** Returns `[serviceName, memberNames]` for each file whose name matches one of its typedefs. */
const listContracts = () => CONTRACT_FILE_NAMES.flatMap((fileName) => {
  const serviceName = convertToCamelCase(fileName.replace('.js', ''))
  const typedef = readFileSync(`${CONTRACT_DIRECTORY}/${fileName}`, 'utf8').split('@typedef {object} ')
    .find((text) => new RegExp(`^${serviceName}(Service)?\\s`, 'i').test(text))
  const memberNames = typedef?.split('@property ').slice(1).map(readMemberName).filter(Boolean)
  return memberNames ? [[serviceName, memberNames]] : []
})

/** Returns undefined for an optional member. */
function readMemberName (declaration) {
  return declaration.startsWith('{')
    ? readMemberName(declaration.replace(/\{[^{}]*\}/, ''))
    : declaration.match(/^[\s*]*(\w+)/)?.[1]
}

/** Accepts any property access, call or construction, and never settles. */
function createLibraryStub (members) {
  const stub = new Proxy(function () {}, {
    get: (_, key) => key === Symbol.toPrimitive ? () => '' : members[key] ?? stub,
    getPrototypeOf: () => new Proxy({}, { get: (_, key) => stub[key] }),
    apply: () => stub,
    construct: () => stub
  })
  return stub
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} services start, and have every member of every contract`, () => {
    const servicesModule = { exports: {} }
    const library = createLibraryStub({ Platform: { OS: platform, Version: 36 } })
    compileFunction(bundle.text, ['module', 'require'])(servicesModule, () => library)
    const services = servicesModule.exports.createPlatformServices()

    const contracts = listContracts()
    assert.ok(contracts.length > 20, `only ${contracts.length} contracts were parsed`)
    for (const [serviceName, memberNames] of contracts) {
      assert.deepEqual(memberNames.filter((name) => !services[serviceName]?.[name]), [], `${serviceName} lacks members`)
    }
  })
}
