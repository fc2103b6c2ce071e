// A remux moves a proxy and rewrites it in place, so its bytes and its verification must be flushed before it starts.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { createRecordingRig } from '#test/support/recording-rig.js'

const RECORD_WRITE_DELAY_MS = 300

test('each proxy and its verification are flushed before its remux begins', async (context) => {
  const { time, host, recordTake, waitUntilReady } = await createRecordingRig(context, { hostRole: 'lead' })
  const { keyValueStore, mediaStore } = host.services
  const { append, flush, move } = mediaStore
  const { setItem } = keyValueStore
  const storageClock = time.createClock()
  const flushedPaths = new Set()
  const remuxStarts = []

  function isVerificationStored (sourcePath, destinationPath) {
    const { clips } = JSON.parse(keyValueStore.items.get(`take/${destinationPath.split('/')[1]}`)).data
    const slot = sourcePath.startsWith('proxies/') ? 1 : 2
    return Boolean(clips.find((clip) => clip.slot === slot)?.isProxyVerified)
  }

  keyValueStore.setItem = (key, value) =>
    waitForDelay(storageClock, key.startsWith('take/') ? RECORD_WRITE_DELAY_MS : 0).then(() => setItem(key, value))
  Object.assign(mediaStore, {
    append: (path, bytes) => append(path, bytes).then(() => { flushedPaths.delete(path) }),
    flush: (path) => flush(path).then(() => { flushedPaths.add(path) }),
    move (sourcePath, destinationPath) {
      remuxStarts.push([flushedPaths.has(sourcePath), isVerificationStored(sourcePath, destinationPath)])
      return move(sourcePath, destinationPath)
    }
  })
  await time.advanceUntilSettled(host.restartApp())
  host.controllers.membership.resumeLastShoot()
  await time.advanceClock(15_000)

  await recordTake(3000)
  await waitUntilReady()
  assert.deepEqual(remuxStarts, [[true, true], [true, true]])
})
