import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'
import { MAX_THUMBNAIL_CACHE_BYTES } from '#core/library/thumbnails/thumbnails-controller.js'
import { assertOnlyCiphertext, createVaultRig, listMediaPaths } from '#test/integration/vault/vault-fixtures.js'
import { createSoloRig } from '#test/support/recording-rig.js'

test('a take frame is found in the right file of its clip', () => {
  const partialProxy = { proxyPath: 'a.mp4', remainderStartMs: 2000 }
  const clip = { proxyPath: 'b.mp4', partialProxy, offsetMs: 130, skewPpm: 0, durationMs: 4000 }
  assert.deepEqual(
    [0, 25, 60, 500].map((takeFrame) => Object.values(getClipThumbnailSource({ clip, fps: 25, takeFrame }))),
    [['a.mp4', 20], ['a.mp4', 900], ['b.mp4', 300], ['b.mp4', 1980]]
  )
})

test('the cache shares and bounds thumbnails, and a cancelled request decodes nothing', async (context) => {
  const { device } = await createSoloRig(context)
  const { thumbnails } = device.controllers
  const { mock } = context.mock
    .method(device.services.transcoder, 'createThumbnail', async () => 'A'.repeat(0.3 * MAX_THUMBNAIL_CACHE_BYTES))
  const loadThumbnail = (atMs, signal) => thumbnails.loadThumbnail({ path: 'a.mp4', atMs }, signal)
  await Promise.all([
    loadThumbnail(0), loadThumbnail(900), loadThumbnail(1000), loadThumbnail(9000, AbortSignal.abort())
  ])
  assert.equal(mock.callCount(), 2)

  for (const atMs of [2000, 0, 3000]) await loadThumbnail(atMs)
  const isCached = (atMs) => Boolean(thumbnails.findThumbnail({ path: 'a.mp4', atMs }))
  assert.deepEqual([0, 1000, 2000, 3000].map(isCached), [true, false, true, true])
})

test('a vault video has a thumbnail only while unlocked, and only one frame of it is decrypted', async (context) => {
  const { device, enterCameraRole, recordTake } = await createVaultRig(context)
  await enterCameraRole()
  const { path, sizeBytes } = await recordTake(20_000)
  const { thumbnails, vault } = device.controllers
  const request = { path, atMs: 0 }
  assert.equal(await thumbnails.loadThumbnail(request), null)
  await assert.rejects(device.runtime.services.transcoder.createThumbnail({ path, atUs: 0 }), { code: 'vault/locked' })

  await vault.unlockVault()
  const { mock } = context.mock.method(device.services.mediaStore, 'append')
  assert.match(await thumbnails.loadThumbnail(request), /^data:image\/jpeg;base64,./)
  const [[keyFramePath, bytes], ...otherWrites] = mock.calls.map((call) => call.arguments)
  assert.ok(bytes.length < sizeBytes / 20 && otherWrites.length === 0, `${bytes.length} of ${sizeBytes} bytes`)
  assert.deepEqual(await listMediaPaths(device, ['key-frames']), [])
  await assertOnlyCiphertext(device, 1)

  vault.lockVault()
  assert.equal(thumbnails.findThumbnail(request), null)
  await device.services.mediaStore.put(keyFramePath, bytes)
  await device.restartApp()
  assert.deepEqual(await listMediaPaths(device, ['key-frames']), [])
})
