// The native fakes behave as the patched libraries do. These tests check the installed native source, so an
// upgrade cannot drop a patch unnoticed.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

const readLibraryFile = (path) => readFileSync(`node_modules/${path}`, 'utf8')

const FILE_SYSTEM_IOS = readLibraryFile('@dr.pogodin/react-native-fs/ios/ReactNativeFs.mm')
const FILE_SYSTEM_ANDROID =
  readLibraryFile(
    '@dr.pogodin/react-native-fs/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt'
  )
const ENCRYPTED_STORAGE_ANDROID = readLibraryFile(
  'react-native-encrypted-storage/android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java'
)

/** Returns the text from `declaration` to the closing brace at its indentation. */
function extractBlock (source, declaration) {
  const startIndex = source.indexOf(declaration)
  assert.notEqual(startIndex, -1, `declaration ${declaration} is absent`)
  const [indentation] = source.slice(source.lastIndexOf('\n', startIndex) + 1).match(/^ */)
  return source.slice(startIndex, source.indexOf(`\n${indentation}}`, startIndex))
}

test('react-native-fs on iOS rejects when a file handle raises an exception or does not open', () => {
  for (const methodName of ['read', 'appendFile']) {
    const method = extractBlock(FILE_SYSTEM_IOS, `- (void) ${methodName}:`)
    assert.match(method, /@catch \(NSException[^}]*reject/, methodName)
    assert.match(method, /== nil\)[\s{]*return reject/, methodName)
  }
})

test('react-native-fs on Android does its I/O off the native modules’ thread, and reads past 2 GB', () => {
  for (const methodName of ['read', 'appendFile', 'readFile', 'unlink']) {
    assert.match(extractBlock(FILE_SYSTEM_ANDROID, `fun ${methodName}(`), /^[^{]*Executor\.execute \{/, methodName)
  }
  assert.match(extractBlock(FILE_SYSTEM_ANDROID, 'fun read('), /skip\(position\.toLong\(\)\)/)
})

test('react-native-fs on Android copies 1 MiB at a time', () => {
  assert.match(extractBlock(FILE_SYSTEM_ANDROID, 'class CopyFileTask'), /copyTo\(output, 1024 \* 1024\)/)
})

test('react-native-encrypted-storage on Android rejects on a keystore failure, and has no plain fallback', () => {
  const assignedValues = ENCRYPTED_STORAGE_ANDROID.match(/(?<=sharedPreferences = )[\w.]+/g)
  assert.deepEqual(assignedValues, ['EncryptedSharedPreferences.create'])
  for (const methodName of ['getItem', 'setItem']) {
    const method = extractBlock(ENCRYPTED_STORAGE_ANDROID, `void ${methodName}(`)
    assert.match(method, /openPreferences\(promise\).*catch \(SecurityException ex\) \{\s*promise\.reject/s, methodName)
  }
})

test('vision-camera on Android takes the preview’s surface from the app, and not from a view', () => {
  const source = readLibraryFile(
    'react-native-vision-camera/android/src/main/java/com/margelo/nitro/camera/hybrids/outputs/HybridPreviewOutput.kt')
  assert.match(
    extractBlock(source, 'override fun createUseCase('), /surfaceProvider = AppHooks\.previewSurfaceProvider/
  )
})

test('react-native-video neither activates nor deactivates an audio session that the app manages', () => {
  const functions = readLibraryFile('react-native-video/ios/Video/AudioSessionManager.swift').split(' func ')
    .filter((source) => source.includes('.setActive('))
  assert.equal(functions.length, 2)
  for (const source of functions) assert.match(source, /if isAudioSessionManagementForcedDisabled \|\|.*\{\s+return/)
  assert.match(readFileSync('ios/Tallycut/AppDelegate.swift', 'utf8'), /setIsAudioSessionManagementDisabled\(true\)/)
})

test('vision-camera on iOS sets the orientation of its video connection only in configure', () => {
  const [beforeConfigure, fromConfigure] = readLibraryFile(
    'react-native-vision-camera/ios/Hybrid Objects/Outputs/HybridCameraVideoFrameOutput.swift'
  ).split('func configure(')
  assert.deepEqual(
    [beforeConfigure, fromConfigure].map((source) => source.split('.setOrientation(').length - 1), [0, 1]
  )
})
