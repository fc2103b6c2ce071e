// Serves pairing requests one at a time. The others are told to wait, and are served in order.

import { encodeStatusFrame } from '#core/link/handshake/frames.js'
import { QUEUE_TIMEOUT_MS, refuseRequest } from '#core/link/handshake/key-exchange.js'
import { HANDSHAKE_TIMEOUT_MS } from '#core/link/handshake/setup-channel.js'

const MAX_QUEUED_COUNT = 4
// The delay between two pairing attempts, so that a tap meant for one code cannot confirm the next.
const ATTEMPT_GAP_MS = 1500

/** `serveRequest(request)` resolves when its attempt has ended, and never rejects. */
export function createRequestQueue ({ clock, serveRequest, onCountChange }) {
  const requests = new Set()
  // idle → serving (an attempt and the gap after it) → idle, until closed.
  let phase = 'idle'
  let cancelGap = null

  async function runAttempt (request) {
    phase = 'serving'
    request.channel.setDeadline(HANDSHAKE_TIMEOUT_MS)
    await serveRequest(request)
    if (phase === 'serving') cancelGap = clock.scheduleTimeout(serveNextRequest, ATTEMPT_GAP_MS)
  }

  function serveNextRequest () {
    const [request] = requests
    phase = 'idle'
    if (!request) return
    requests.delete(request)
    runAttempt(request)
    onCountChange(requests.size)
  }

  async function enqueueRequest (request) {
    requests.add(request)
    onCountChange(requests.size)
    request.channel.setDeadline(QUEUE_TIMEOUT_MS)
    request.channel.sendFrame(encodeStatusFrame('queued', request.protocol))
    // A queued joiner sends nothing new, so any input means that it has gone or is misbehaving.
    await request.channel.waitForInput()
    if (!requests.delete(request)) return
    refuseRequest(request, 'busy')
    onCountChange(requests.size)
  }

  return {
    addRequest (request) {
      if (phase === 'closed') refuseRequest(request, 'not-open')
      else if (phase === 'idle') runAttempt(request)
      else if (requests.size < MAX_QUEUED_COUNT) enqueueRequest(request)
      else refuseRequest(request, 'busy')
    },

    closeQueue () {
      phase = 'closed'
      cancelGap?.()
      for (const request of requests) refuseRequest(request, 'not-open')
      requests.clear()
    }
  }
}
