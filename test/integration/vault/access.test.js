import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { selectIsVaultEnabled, selectIsVaultUnlocked } from '#core/library/vault/vault-slice.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'
import { createSoloRig } from '#test/support/recording-rig.js'

import {
  assertLocked, assertOnlyCiphertext, createVaultRig, getAppMediaStore, listMediaPaths
} from './vault-fixtures.js'

const assertReadable = async (device, { path, sizeBytes }) =>
  assert.equal((await getAppMediaStore(device).get(path)).length, sizeBytes)

test('turning the vault on, opening it and turning it off each need a passed prompt', async (context) => {
  const { device } = await createSoloRig(context)
  const { vault } = device.controllers
  const getStatus = () => [device.select(selectIsVaultEnabled), device.select(selectIsVaultUnlocked)]
  for (const [runAction, expectedStatus] of [
    [() => vault.setEnabled(true), [true, false]], [vault.unlockVault, [true, true]],
    [() => vault.setEnabled(false), [false, true]]
  ]) {
    const previousStatus = getStatus()
    for (const changes of [{ answer: 'fail' }, { answer: 'cancel' }, { answer: 'succeed', isEnrolled: false }]) {
      Object.assign(device.services.biometrics.state, changes)
      await runAction()
      assert.deepEqual(getStatus(), previousStatus)
    }
    device.services.biometrics.state.isEnrolled = true
    await runAction()
    assert.deepEqual(getStatus(), expectedStatus)
  }
  assert.deepEqual(device.listShownNoticeCodes(), ['biometrics/failed', 'biometrics/not-enrolled'])
})

test('capture needs no prompt, and its files open only between an unlock and the background', async (context) => {
  const { device, enterCameraRole, recordTake, capturePhoto } = await createVaultRig(context)
  await device.restartApp()
  await enterCameraRole()
  const [video, photo] = [await recordTake(3000), await capturePhoto()]
  const mediaStore = getAppMediaStore(device)
  await assertOnlyCiphertext(device, 2)
  assert.equal(device.services.biometrics.state.promptCount, 1)
  assert.equal(await mediaStore.getSizeBytes(video.path), video.sizeBytes)
  await assertLocked(mediaStore.readRange(video.path, 0, 8))
  await assertLocked(mediaStore.openUri(photo.path))

  await device.controllers.vault.unlockVault()
  assert.equal((await readFakeMedia(mediaStore, video.path)).durationUs, video.durationMs * 1000)
  await assertReadable(device, photo)
  await assertOnlyCiphertext(device, 2)
  device.services.system.setForeground(false)
  device.services.system.setForeground(true)
  await assertLocked(mediaStore.get(photo.path))
})

test('a prompt that is answered after the app has left the foreground does not unlock', async (context) => {
  const { time, device } = await createVaultRig(context)
  device.services.biometrics.state.answer = new Promise((resolve) =>
    time.scheduleTimeout(() => resolve('succeed'), 500))
  time.scheduleTimeout(() => device.services.system.setForeground(false), 100)
  await time.advanceUntilSettled(device.controllers.vault.unlockVault())
  assert.equal(device.select(selectIsVaultUnlocked), false)
})

test('an item goes only to Files or the share sheet, after an unlock, and a delete leaves no file', async (context) => {
  const { device, capturePhoto } = await createVaultRig(context)
  const { recordings, vault } = device.controllers
  const { documentPicker, shareSheet } = device.services
  const { id, path } = await capturePhoto()
  await recordings.shareRecording(id)
  await vault.unlockVault()
  await Promise.all([recordings.shareRecording(id), recordings.saveToFiles(id), recordings.saveToPhotoLibrary(id)])

  const plaintext = await getAppMediaStore(device).get(path)
  assert.deepEqual([...documentPicker.files, ...shareSheet.files].map(({ bytes }) => bytes), [plaintext, plaintext])
  assert.deepEqual(device.listShownNoticeCodes(), ['photos/saved-privately', 'vault/locked', 'vault/no-photo-library'])
  await assertOnlyCiphertext(device, 1)
  await recordings.deleteRecording(id)
  await assertOnlyCiphertext(device, 0)
})

test('a working copy lasts until its last user releases it', async (context) => {
  const { time, device, capturePhoto } = await createVaultRig(context)
  const { path } = await capturePhoto()
  await device.controllers.vault.unlockVault()
  const results = []
  const releaseCopies = device.controllers.vault.retainWorkingCopies([path], (error) => results.push(error))
  const { release } = await getAppMediaStore(device).openUri(path)
  release()
  await time.advanceClock(10)
  assert.deepEqual([results, await listMediaPaths(device)], [[undefined], [`${path}.vault`, path]])
  releaseCopies()
  await time.advanceClock(10)
  await assertOnlyCiphertext(device, 1)
})

test('a working copy whose removal fails is removed by a retry', async (context) => {
  const { time, device, capturePhoto } = await createVaultRig(context)
  const { path } = await capturePhoto()
  await device.controllers.vault.unlockVault()
  const { release } = await getAppMediaStore(device).openUri(path)
  const failRemoval = () => Promise.reject(new AppError('storage/write-failed', 'scripted failure'))
  context.mock.method(device.services.mediaStore, 'remove', failRemoval, { times: 2 })
  release()
  await time.advanceClock(2000)
  await assertOnlyCiphertext(device, 1)
})

test('turning the vault off, and even losing its settings, loses no item', async (context) => {
  const { device, capturePhoto } = await createVaultRig(context)
  const vaultPhoto = await capturePhoto()
  await device.controllers.vault.setEnabled(false)
  const { path } = await capturePhoto()
  assert.deepEqual(device.services.photoLibrary.files.map((file) => file.path), [path])
  await device.services.keyValueStore.removeItem('vault-settings')
  await device.restartApp()
  await assertLocked(getAppMediaStore(device).get(vaultPhoto.path))
  await device.controllers.vault.unlockVault()
  await assertReadable(device, vaultPhoto)
})

test('nothing is encrypted to a key that the system has destroyed', async (context) => {
  const { time, device, capturePhoto } = await createVaultRig(context)
  const earlierPhoto = await capturePhoto()
  Object.assign(device.services.biometrics.state, { secret: null, answer: 'cancel' })
  const photos = [await capturePhoto()]
  await assertLocked(getAppMediaStore(device).get(photos[0].path))
  await device.controllers.vault.unlockVault()
  photos.push(await capturePhoto())
  assert.deepEqual(device.listShownNoticeCodes().filter((code) => code.startsWith('vault/')), ['vault/key-lost'])
  await assertOnlyCiphertext(device, 3)

  device.services.biometrics.state.answer = 'succeed'
  await device.controllers.vault.unlockVault()
  await time.advanceClock(10)
  await assertOnlyCiphertext(device, 3)
  for (const photo of photos) await assertReadable(device, photo)
  await assert.rejects(getAppMediaStore(device).get(earlierPhoto.path), { code: 'vault/key-lost' })
})

test('a key that is destroyed during an encryption is replaced before the plaintext is removed', async (context) => {
  const { device, capturePhoto } = await createVaultRig(context)
  const { biometrics, mediaStore } = device.services
  context.mock.method(mediaStore, 'flush', async () => { biometrics.state.secret = null }, { times: 1 })
  const photo = await capturePhoto()
  await assertOnlyCiphertext(device, 1)
  await device.controllers.vault.unlockVault()
  await assertReadable(device, photo)
})

test('a failed read of the private key keeps the key pair, and the vault opens afterwards', async (context) => {
  const { device } = await createVaultRig(context)
  const { encryptedStore } = device.services
  const setItem = context.mock.method(encryptedStore, 'setItem')
  const getItem = context.mock.method(encryptedStore, 'getItem', async () => {
    throw new AppError('storage/encrypted-unavailable', 'the keystore is unavailable')
  })
  await device.controllers.vault.unlockVault()
  assert.equal(device.select(selectIsVaultUnlocked), false)

  getItem.mock.restore()
  await device.controllers.vault.unlockVault()
  assert.deepEqual([device.select(selectIsVaultUnlocked), setItem.mock.callCount()], [true, 0])
  assert.deepEqual(device.listShownNoticeCodes(), ['storage/encrypted-unavailable'])
})
