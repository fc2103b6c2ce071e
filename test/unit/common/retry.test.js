import assert from 'node:assert/strict'
import { getEventListeners } from 'node:events'
import { test } from 'node:test'

import { runWithRetry } from '#core/foundation/common/retry.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

function startRetry ({ successIndex = Infinity, initialDelayMs, onFailure }) {
  const time = createVirtualTime()
  const abortController = new AbortController()
  const attemptTimesMs = []
  const result = runWithRetry({
    clock: time.createClock(),
    signal: abortController.signal,
    backoff: { minMs: 100, maxMs: 300 },
    initialDelayMs,
    onFailure,
    async runAttempt () {
      if (attemptTimesMs.push(time.getTrueUs() / 1000) <= successIndex) throw new Error('scripted failure')
      return 'result'
    }
  })
  return { time, abortController, attemptTimesMs, result }
}

test('the delay doubles up to maxMs, and the first success ends the retries', async () => {
  const failureCounts = []
  const { time, abortController, attemptTimesMs, result } =
    startRetry({
      successIndex: 4, initialDelayMs: 50, onFailure: (_, failureCount) => failureCounts.push(failureCount)
    })
  await time.advanceClock(10_000)

  assert.equal(await result, 'result')
  assert.deepEqual([attemptTimesMs, failureCounts], [[50, 150, 350, 650, 950], [1, 2, 3, 4]])
  assert.equal(getEventListeners(abortController.signal, 'abort').length, 0)
})

test('no attempt starts after an abort, whether during a delay or from onFailure', async () => {
  const waiting = startRetry({})
  await waiting.time.advanceClock(150)
  waiting.abortController.abort()
  const failing = startRetry({ onFailure: () => failing.abortController.abort() })
  for (const { time } of [waiting, failing]) await time.advanceClock(10_000)

  assert.deepEqual([waiting.attemptTimesMs, failing.attemptTimesMs], [[0, 100], [0]])
  assert.deepEqual(await Promise.all([waiting.result, failing.result]), [undefined, undefined])
})
