import assert from 'node:assert/strict'
import { setTimeout as waitForDelay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 25

/** Polls in real time. `predicate` may be asynchronous. */
export async function waitUntil (predicate, timeoutMs = 60_000) {
  const deadlineMs = performance.now() + timeoutMs
  while (!await predicate()) {
    assert.ok(performance.now() < deadlineMs, `${predicate} is still false after ${timeoutMs} ms`)
    await waitForDelay(POLL_INTERVAL_MS)
  }
}
