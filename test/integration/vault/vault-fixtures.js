// `device.services.mediaStore` is the disk, and `device.runtime.services.mediaStore` is the app's view of it.

import assert from 'node:assert/strict'

import { createSoloRig, listFiles, listRecordings } from '#test/support/recording-rig.js'

const MEDIA_DIRECTORIES = ['exports', 'photos', 'proxies', 'recordings', 'takes']

export const getAppMediaStore = (device) => device.runtime.services.mediaStore
export const assertLocked = (promise) => assert.rejects(promise, { code: 'vault/locked' })

export async function listMediaPaths (device, directories = MEDIA_DIRECTORIES) {
  const listings = await Promise.all(directories.map((directory) => listFiles(device, directory)))
  return listings.flat().map(({ path }) => path).filter((path) => !path.endsWith('journal.jsonl'))
}

/** Asserts that the disk has `expectedCount` media files, and that none holds what the fake camera writes. */
export async function assertOnlyCiphertext (device, expectedCount) {
  const paths = await listMediaPaths(device)
  for (const path of paths) {
    assert.match(path, /\.vault$/)
    assert.doesNotMatch(
      Buffer.from(await device.services.mediaStore.get(path)).toString('latin1'), /ftypiso5|"settings"/
    )
  }
  assert.deepEqual([paths.length, device.services.photoLibrary.files], [expectedCount, []])
}

/** A solo camera whose vault is on and locked. */
export async function createVaultRig (context, options) {
  const rig = await createSoloRig(context, options)
  await rig.device.controllers.vault.setEnabled(true)
  return {
    ...rig,
    async capturePhoto () {
      await rig.device.controllers.photos.capturePhoto()
      await rig.time.advanceClock(10)
      return listRecordings(rig.device).at(-1)
    }
  }
}
