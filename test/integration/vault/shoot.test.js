import assert from 'node:assert/strict'
import { test } from 'node:test'

import { computeFileFingerprint } from '#core/foundation/storage/file-fingerprint.js'
import { listProxyPaths } from '#core/library/takes/take.js'
import { selectHasLockedTransfer } from '#core/library/vault/vault-transfers.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createRecordingRig, listRecordings } from '#test/support/recording-rig.js'

import { assertOnlyCiphertext, getAppMediaStore, listMediaPaths } from './vault-fixtures.js'
import { createKillScheduler } from './write-kills.js'

const createCameraOptions = (supportsLiveProxy) => ({ cameraOptions: { supportsLiveProxy } })

async function createVaultShoot (context, { supportsLiveProxy = true, ...options } = {}) {
  const rig = await createRecordingRig(context, { cameras: [createCameraOptions(supportsLiveProxy)], ...options })
  await rig.camera.controllers.vault.setEnabled(true)
  return rig
}

for (const supportsLiveProxy of [true, false]) {
  const proxyKind = supportsLiveProxy ? 'live' : 'transcoded'

  test(`a locked camera and a locked Lead deliver ${proxyKind} proxies with no prompt`, async (context) => {
    const rig = await createVaultShoot(context, {
      supportsLiveProxy, hostRole: 'lead', host: createCameraOptions(supportsLiveProxy)
    })
    await rig.host.controllers.vault.setEnabled(true)
    await rig.recordTake(3000)
    await rig.waitUntilReady()
    await assertOnlyCiphertext(rig.camera, 1)
    await assertOnlyCiphertext(rig.host, 3)
    assert.deepEqual(rig.devices.map(({ services }) => services.biometrics.state.promptCount), [1, 1])
  })

  test(`after a restart, a camera asks for the unlock before it sends a ${proxyKind} proxy`, async (context) => {
    const rig = await createVaultShoot(context, { supportsLiveProxy })
    const { time, host, camera } = rig
    host.services.mediaStore.setFreeBytes(300e6)
    await rig.recordTake(20_000)
    await time.advanceClock(1000)
    await camera.restartApp()
    host.services.mediaStore.setFreeBytes(64e9)
    await time.advanceClock(3000)
    await assertOnlyCiphertext(camera, supportsLiveProxy ? 2 : 1)

    camera.controllers.membership.resumeLastShoot()
    await time.advanceClock(80_000)
    assert.deepEqual(rig.getTransfer().problem.params, { slot: 1, reason: 'vaultLocked' })
    assert.ok(camera.select(selectHasLockedTransfer))
    await camera.controllers.vault.unlockVault()
    await time.advanceClock(8000)
    assert.equal(rig.getTake().status, 'ready')
    await assertOnlyCiphertext(camera, 1)
  })
}

test('both files of a stopped live proxy are encrypted, each with its plaintext’s fingerprint', async (context) => {
  const { time, host, camera, ...rig } = await createVaultShoot(context, { hostRole: 'lead' })
  await rig.startTake(5000)
  for (const { services } of [host, camera]) services.camera.failLiveProxy()
  await time.advanceClock(3000)
  await rig.stopTake()
  const { clips } = await rig.waitUntilReady()
  await time.advanceClock(1000)
  await assertOnlyCiphertext(camera, 1)
  await assertOnlyCiphertext(host, 5)

  await camera.controllers.vault.unlockVault()
  const [{ path, sizeBytes }] = listRecordings(camera)
  const options = { ...camera.services, mediaStore: getAppMediaStore(camera), path, sizeBytes }
  assert.deepEqual(clips[1].fingerprint, await computeFileFingerprint(options))
})

test('a host with its vault off exports a vault take after an unlock, never to the photo library', async (context) => {
  const { time, host, recordTake, waitUntilReady } = await createVaultShoot(context, { hostRole: 'lead' })
  await recordTake(3000)
  const take = await waitUntilReady()
  await host.restartApp()
  const { exporter, recordings, vault } = host.controllers
  const { documentPicker, photoLibrary, shareSheet } = host.services
  await time.advanceUntilSettled(exporter.startExport(take.id))
  assert.equal(host.getState().export.problem.code, 'vault/locked')

  await vault.unlockVault()
  await time.advanceUntilSettled(exporter.startExport(take.id))
  assert.equal(host.getState().export.problem, null)
  for (const name of ['saveToPhotoLibrary', 'saveToFiles', 'shareExport']) await exporter[name]()
  await recordings.saveToPhotoLibrary(listRecordings(host)[0].id)
  vault.lockVault()
  await exporter.shareExport()
  await time.advanceClock(10)
  assert.deepEqual([photoLibrary, documentPicker, shareSheet].map(({ files }) => files.length), [0, 1, 1])
  const paths = await listMediaPaths(host, ['takes', 'exports'])
  assert.deepEqual(paths.map((path) => path.split('.').pop()), ['vault', 'vault', 'vault'])
})

test('a project with one vault take needs an unlock, and is not exported to the photo library', async (context) => {
  const { time, host, camera, recordTake, waitUntilReady } = await createVaultShoot(context, { hostRole: 'lead' })
  await recordTake(3000)
  const vaultTake = await waitUntilReady()
  await camera.controllers.vault.setEnabled(false)
  await time.advanceClock(2000)
  await recordTake(3000)
  const plainTake = await waitUntilReady()
  assert.deepEqual([vaultTake.isInVault, plainTake.isInVault], [true, undefined])
  await host.restartApp()
  const { exporter, projects, vault } = host.controllers
  const projectId = await projects.joinTakes([plainTake.id, vaultTake.id])
  await time.advanceUntilSettled(exporter.startExport(projectId))
  assert.equal(host.getState().export.problem.code, 'vault/locked')

  const libraryFileCount = host.services.photoLibrary.files.length
  await vault.unlockVault()
  await time.advanceUntilSettled(exporter.startExport(projectId))
  assert.equal(host.getState().export.problem, null)
  await exporter.saveToPhotoLibrary()
  vault.lockVault()
  await time.advanceClock(1000)
  assert.equal(host.services.photoLibrary.files.length, libraryFileCount)
  assert.deepEqual((await listMediaPaths(host, ['exports'])).map((path) => path.split('.').pop()), ['vault'])
})

for (const [eventName, closeShoot] of [
  ['a kill', (host) => host.restartApp()], ['leaving the shoot', (host) => host.controllers.membership.leaveRole()]
]) {
  test(`a host reserves space to remux a download, and keeps only ciphertext after ${eventName}`, async (context) => {
    const { time, host, camera, startTake, stopTake } = await createVaultShoot(context)
    await startTake(4000)
    camera.killApp()
    await stopTake()
    await time.advanceClock(1000)
    const { mediaStore } = host.services
    const reserveBytes = await mediaStore.freeBytes() - await getAppMediaStore(host).freeBytes()
    assert.ok(reserveBytes > await mediaStore.getSizeBytes((await listMediaPaths(host))[0]))
    await closeShoot(host)
    await time.advanceClock(100)
    await assertOnlyCiphertext(host, 1)
  })
}

// Seed 26 kills the host before it has removed an obsolete download.
for (const seed of [1, 2, 3, 4, 5, 6, 7, 26]) {
  test(`seed ${seed}: power losses on both devices lose no angle and leave no plaintext`, async (context) => {
    const rig = await createVaultShoot(context, { supportsLiveProxy: seed % 2 === 0 })
    const { time, host, camera, devices } = rig
    const random = createSeededRandom(seed)
    const killSchedulers = devices.map(createKillScheduler)
    await host.controllers.vault.setEnabled(true)
    await rig.recordTake(3000)
    for (const scheduleKill of killSchedulers) scheduleKill(random.getBytes(1)[0] % 24)
    for (let attempt = 0; attempt < 4; attempt++) {
      await time.advanceClock(5000)
      for (const device of devices.filter(({ isRunning }) => !isRunning())) {
        await device.startApp()
        await time.advanceClock(100)
        device.controllers.membership.resumeLastShoot()
        await device.controllers.vault.unlockVault()
      }
    }

    const { clips } = await rig.waitUntilReady()
    for (const [device, paths] of [
      [host, listProxyPaths(clips)], [camera, listRecordings(camera).map(({ path }) => path)]
    ]) {
      await assertOnlyCiphertext(device, paths.length)
      await device.controllers.vault.unlockVault()
      assert.ok((await readFakeMedia(getAppMediaStore(device), paths[0])).durationUs >= 2e6)
    }
  })
}
