import assert from 'node:assert/strict'
import { basename } from 'node:path'
import { test } from 'node:test'

import { listReactMethodViolations } from '#test/native/support/kotlin-signatures.js'
import { listExportViolations, listSelectorViolations } from '#test/native/support/swift-signatures.js'
import { readSources } from '#test/support/native-sources.js'

const SOURCES = ['ios/Tallycut', 'ios/TallycutWatch', 'android/app/src/main/java']
  .flatMap((directory) => readSources(directory, /\.(swift|m|kt)$/))
  .map(({ path, text }) => ({ fileName: basename(path), text }))

function listViolations (sources) {
  const findText = (name) => sources.find(({ fileName }) => fileName === name)?.text
  return sources.flatMap(({ fileName, text }) => {
    if (fileName.endsWith('.swift')) return listSelectorViolations(text)
    if (fileName.endsWith('.m')) {
      return listExportViolations({ objectiveCText: text, swiftText: findText(fileName.replace(/m$/, 'swift')) })
    }
    if (!text.includes('@ReactMethod')) return []
    const objectiveCText = findText(fileName.replace('Module.kt', '.m'))
    return listReactMethodViolations({ kotlinText: text, sharedText: findText('ModuleException.kt'), objectiveCText })
  })
}

test('every native method has the selector, parameter types and return type that React Native calls it with', () => {
  assert.deepEqual(listViolations(SOURCES), [])
})

test('only AudioSessionOwner changes the audio session', () => {
  const writers = SOURCES.filter(({ fileName, text }) =>
    fileName.endsWith('.swift') && /\.set(Category|Mode|Active|Prefer\w+)\(/.test(text))
  assert.deepEqual(writers.map(({ fileName }) => fileName), ['AudioSessionOwner.swift'])
})

test('no line of native code exceeds 120 columns', () => {
  assert.deepEqual(SOURCES.filter(({ text }) => /^.{121}/m.test(text)).map(({ fileName }) => fileName), [])
})

const MUTATIONS = {
  'TallycutCapture.swift': [
    ['@objc(TallycutCapture)', '@objc', /no subclass of RCTEventEmitter/],
    ['_ stopAtUs: Double', 'stopAtUs: Double', /scheduleStop:resolve:reject: has no @objc method/],
    ['@objc func scheduleStop', '@objc(stop:resolve:reject:) func scheduleStop', /has no @objc method/],
    ['_ stopAtUs: Double', '_ stopAtUs: Int64', /declares double, but takes Int64/],
    ['reject: RCTPromiseRejectBlock) {', 'reject: RCTPromiseRejectBlock) throws {', /ends in "throws"/],
    ['super.invalidate()', 'perform(#selector(Self.invalidate))', /#selector\(Self.invalidate names no/],
    ['super.invalidate()', 'perform(Selector("invalidate"))', /Selector\( names no/]
  ],
  'TallycutCapture.m': [['(NSString *)', '(nullable NSString *)', /declares nullable NSString \*, but takes String$/]],
  'TallycutAudioOutputs.swift': [['-> NSNumber', '-> Double', /ends in "-> Double"/]],
  'TallycutCaptureModule.kt': [
    ['stopAtUs: Double', 'stopAtUs: Long', /scheduleStop takes Long/],
    ['promise.settleWith { router.select', 'encoderHandler.post { router.select', /selectMicrophone returns unknown/],
    ['selectInput(microphoneId) }', 'selectInput(microphoneId) }\n        .let { true }',
      /selectMicrophone returns unknown/]
  ],
  'TallycutAudioOutputsModule.kt': [['(handle: Double): Double', '(handle: Double): Long', /returns Long/]],
  'ModuleException.kt': [['body: () -> Any?) {', 'body: () -> Any?): Boolean {', /returns Boolean/]]
}

for (const [fileName, mutations] of Object.entries(MUTATIONS)) {
  for (const [original, replacement, expected] of mutations) {
    test(`${JSON.stringify(replacement)} in ${fileName} is a violation`, () => {
      const sources = SOURCES.map((source) =>
        source.fileName === fileName ? { fileName, text: source.text.replace(original, replacement) } : source)
      assert.match(listViolations(sources)[0], expected)
    })
  }
}
