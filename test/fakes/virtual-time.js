// One deterministic timeline for a whole test. Each device gets a `clock` on it with its own offset and skew.

import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import TinyQueue from 'tinyqueue'

import { createFakeClock } from './fake-clock.js'

export function createVirtualTime () {
  const timers = new TinyQueue([], (left, right) => left.dueUs - right.dueUs || left.sequence - right.sequence)
  const pendingIo = new Set()
  let trueUs = 0
  let sequence = 0
  let bootCount = 0

  const createBootId = () => `b0070000-0000-4000-8000-${String(++bootCount).padStart(12, '0')}`

  function scheduleTimeout (callback, delayMs) {
    const timer = { dueUs: trueUs + Math.max(0, Math.ceil(delayMs * 1000)), sequence: sequence++, callback }
    timers.push(timer)
    return () => { timer.callback = null }
  }

  async function waitUntilIdle () {
    await flushMicrotasks()
    while (pendingIo.size > 0) {
      await Promise.allSettled(pendingIo)
      await flushMicrotasks()
    }
  }

  // Promise continuations and tracked I/O settle after each timer, before time moves on.
  async function runTimers (endUs, isDone) {
    await waitUntilIdle()
    while (!isDone()) {
      while (timers.length > 0 && !timers.peek().callback) timers.pop()
      if (timers.length === 0 || timers.peek().dueUs > endUs) {
        trueUs = endUs
        return isDone()
      }
      const { dueUs, callback } = timers.pop()
      trueUs = dueUs
      callback()
      await waitUntilIdle()
    }
    return true
  }

  async function advanceUntil (predicate, { timeoutMs = 60_000 } = {}) {
    if (await runTimers(trueUs + timeoutMs * 1000, predicate)) return
    throw new Error(`predicate is still false after timeoutMs ${timeoutMs} of virtual time: ${predicate}`)
  }

  return {
    scheduleTimeout,
    advanceUntil,
    getTrueUs: () => trueUs,
    advanceClock: (durationMs) => runTimers(trueUs + Math.round(durationMs * 1000), () => false),

    /**
     * Time stands still until `promise` settles, so it must not wait on a timer of this timeline. Returns `promise`.
     */
    pauseDuringIo (promise) {
      const removePromise = () => pendingIo.delete(promise)
      pendingIo.add(promise)
      promise.then(removePromise, removePromise)
      return promise
    },

    /** Advances time until `promise` settles, and settles as it does. */
    async advanceUntilSettled (promise, options) {
      let isSettled = false
      const markSettled = () => { isSettled = true }
      promise.then(markSettled, markSettled)
      await advanceUntil(() => isSettled, options)
      return promise
    },

    /** Takes `{ offsetUs, skewPpm, wallOffsetMs }`. */
    createClock: (options) => createFakeClock({ ...options, getTrueUs: () => trueUs, scheduleTimeout, createBootId })
  }
}
