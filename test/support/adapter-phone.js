// A phone with the native fakes of the phone suite but no bundle, for tests of single adapters.

import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { pickDrive } from '#platform/storage/drive-picker.js'
import { FILES_MODULE } from '#platform/storage/files-module.js'
import { createMediaStore } from '#platform/storage/media-store.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createAdapterHost } from '#test/fakes/system/adapter-host.js'
import { createPhoneSystem } from '#test/fakes/system/phone-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

export const PLATFORMS = ['ios', 'android']

/** Returns the members of an adapter host and the controls of its fakes. */
export function createAdapterPhone (context, { platform, apiLevel = 36, dialogDurationMs = 0 }) {
  const time = createVirtualTime()
  const phoneSystem = createPhoneSystem({ time })
  context.after(phoneSystem.close)
  // The space makes a path differ from its URI.
  const directory = mkdtempSync(join(tmpdir(), 'tallycut phone-'))
  const device = { platform, apiLevel, directory, clock: time.createClock() }
  const controls = phoneSystem.addDevice(device)
  const host = createAdapterHost(device)
  context.after(() => rmSync(directory, { recursive: true }))
  controls.radio.device.dialogDurationMs = dialogDurationMs
  controls.install(host)
  return { ...device, ...controls, ...host, time }
}

/** Returns the phone's `mediaStore` with the libraries and services that it was built from. */
export function createPhoneStorage ({ platform, loadLibrary, loadNativeModule }) {
  const picker = loadLibrary('@react-native-documents/picker')
  const dependencies = { fileSystem: loadLibrary('@dr.pogodin/react-native-fs'), crypto: createNodeCrypto() }
  const mediaStore = createMediaStore({
    ...dependencies, filesModule: loadNativeModule(FILES_MODULE), pickDrive: () => pickDrive({ picker, platform })
  })
  return { ...dependencies, mediaStore, picker, platform }
}
