import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

test('a job that is listed as a retry waits for the backoff before its first run', async () => {
  const time = createVirtualTime()
  const jobs = [{ key: 'retry', queueId: 'queue', isRetry: true }, { key: 'new', queueId: 'queue' }]
  const finishedKeys = []
  const scheduler = createJobScheduler({
    clock: time.createClock(),
    logger: createFakeLogger(),
    backoff: { minMs: 2000, maxMs: 2000 },
    listJobs: () => jobs.filter(({ key }) => !finishedKeys.includes(key)),
    runJob: async ({ key }) => { finishedKeys.push(key) }
  })

  scheduler.requestUpdate()
  await time.advanceClock(1900)
  assert.deepEqual(finishedKeys, ['new'])
  await time.advanceClock(200)
  assert.deepEqual(finishedKeys, ['new', 'retry'])
})
