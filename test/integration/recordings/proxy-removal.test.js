import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { createCheckedRig } from '#test/support/test-rig.js'

// Node warns of a leak from the 11th listener on one AbortSignal.
const FILE_COUNT = 12

test('failed removals of many proxies are each retried once, and share no AbortSignal', async (context) => {
  const { time, addDevice } = createCheckedRig(context)
  const { controllers: { recordings }, services: { mediaStore } } = await addDevice()
  const paths = Array.from({ length: FILE_COUNT }, (_, index) => `proxies/${index}.mp4`)
  const emitWarning = context.mock.method(process, 'emitWarning', () => {})
  const remove = context.mock.method(mediaStore, 'remove', async () => {
    throw new AppError('storage/write-failed', 'scripted')
  })
  for (const path of [...paths, ...paths]) await recordings.library.removeProxyFile(path)
  await time.advanceClock(100)

  const removedPaths = []
  remove.mock.mockImplementation(async (path) => { removedPaths.push(path) })
  await time.advanceClock(30_000)
  assert.equal(emitWarning.mock.callCount(), 0)
  assert.deepEqual(removedPaths.filter((path) => path.endsWith('.mp4')), paths)
})
