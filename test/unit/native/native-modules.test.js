import assert from 'node:assert/strict'
import { relative, sep } from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'

import { XcodeProject } from '@bacons/xcode'

import {
  parseKotlinMethods, parseObjectiveCMethods, parseSwiftMethods, readSources
} from '#test/support/native-sources.js'

const swiftSources = readSources('ios/Tallycut', /\.swift$/)
const objectiveCSources = readSources('ios/Tallycut', /\.m$/)
const kotlinSources = readSources('android/app/src/main/java', /\.kt$/)
const descriptors = await Promise.all(readSources('src/platform', /-module\.js$/)
  .filter(({ text }) => /export const \w+_MODULE =/.test(text))
  .map(async ({ path }) => Object.values(await import(pathToFileURL(path))).find((value) => value.methods)))

const findText = (sources, fileName) => sources.find(({ path }) => path.endsWith(sep + fileName)).text
const mapByName = (methods, getValue) => Object.fromEntries(methods.map((method) => [method.name, getValue(method)]))
const mapSignatures = (methods) => mapByName(methods, ({ parameters, isSync }) => ({ parameters, isSync }))
const filterByPlatform = (platform) => descriptors.filter(({ platforms }) => platforms.includes(platform))
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match).sort()

function buildExpectedSignatures ({ methods, syncMethods = {} }, promiseParameters) {
  return mapSignatures([
    ...Object.entries(methods).map(([name, names]) =>
      ({ name, parameters: [...names, ...promiseParameters], isSync: false })),
    ...Object.entries(syncMethods).map(([name, parameters]) => ({ name, parameters, isSync: true }))
  ])
}

for (const descriptor of filterByPlatform('ios')) {
  test(`${descriptor.name} has the same methods and events in JavaScript, Objective-C and Swift`, () => {
    const swiftText = findText(swiftSources, `${descriptor.name}.swift`)
    const exportedMethods = parseObjectiveCMethods(findText(objectiveCSources, `${descriptor.name}.m`))
    const getLabels = ({ labels }) => labels
    const supportedEvents = swiftText.match(/func supportedEvents\(\)[^{]*\{([^}]*)\}/)?.[1] ?? ''

    assert.deepEqual(mapSignatures(exportedMethods), buildExpectedSignatures(descriptor, ['resolve', 'reject']))
    assert.deepEqual(mapByName(parseSwiftMethods(swiftText), getLabels), mapByName(exportedMethods, getLabels))
    assert.deepEqual(listMatches(supportedEvents, /"(\w+)"/g), [...descriptor.events ?? []].sort())
  })
}

for (const descriptor of filterByPlatform('android')) {
  test(`${descriptor.name} has the same methods and events in JavaScript and Kotlin`, () => {
    const methods = parseKotlinMethods(findText(kotlinSources, `${descriptor.name}Module.kt`))

    assert.deepEqual(mapSignatures(methods), buildExpectedSignatures(descriptor, ['promise']))
    for (const eventName of descriptor.events ?? []) {
      assert.ok(
        kotlinSources.some(({ text }) => text.includes(`"${eventName}"`)), `event ${eventName} is never emitted`
      )
    }
  })
}

test('every registered native module has a descriptor, and every descriptor is registered', () => {
  const listNames = (platform) => filterByPlatform(platform).map(({ name }) => name).sort()
  const objectiveCText = objectiveCSources.map(({ text }) => text).join('')

  assert.deepEqual(listMatches(objectiveCText, /RCT_EXTERN_MODULE ?\((\w+)/g), listNames('ios'))
  assert.deepEqual(
    listMatches(findText(kotlinSources, 'TallycutPackage.kt'), /"(\w+)" to ::\1Module/g), listNames('android')
  )
})

test('every iOS source file is in its Xcode target', () => {
  for (const target of XcodeProject.open('ios/Tallycut.xcodeproj/project.pbxproj').rootObject.props.targets) {
    const listedPaths = target.getSourcesBuildPhase().props.files.map(({ props }) => props.fileRef.props.path)
    const expectedPaths = readSources(`ios/${target.props.name}`, /\.(swift|m)$/).map(({ path }) =>
      relative('ios', path))

    assert.deepEqual(listedPaths.sort(), expectedPaths.sort(), 'run npm run sync:xcode')
  }
})
