// What a paired phone with a defect sends.

import { selectIsHost, selectMembershipProblem } from '#core/peers/membership/membership-slice.js'
import { selectCurrentTake } from '#core/shoot/session/session-selectors.js'
import { sendForbiddenMessage } from '#test/support/forbidden-message.js'

import { assertGuarantee } from '../oracle/violation.js'

const DELIVERY_TIMEOUT_MS = 500

const FORGERIES = {
  stop: ({ id, startUs }) => ({ takeId: id, event: { type: 'stop', stopUs: startUs + 1 } }),
  switch: ({ id }) => ({ takeId: id, event: { type: 'switch', atFrame: 3, slot: 2 } }),
  start (header) {
    const take = { ...header, id: header.sessionId, number: Number.MAX_SAFE_INTEGER, startUs: header.startUs + 1e6 }
    return { takeId: take.id, segmentId: 0, event: { type: 'start', take } }
  }
}

export const PEER_STEPS = {
  forgeEvent ({ findHost }, { phone, eventType }) {
    const [host, header] = [findHost(phone), phone.select(selectCurrentTake)]
    if (!host || !header) return
    const { takeId, segmentId = Number.MAX_SAFE_INTEGER, event } = FORGERIES[eventType](header)
    const batch = { segmentId, startIndex: 0, events: [event] }
    phone.runtime.hub.sendMessage(host.id, 'session/events', { takeId, batch, hasMore: false })
  },

  /** A member sends a message that only a host may send. A pong to a later ping proves that it arrived. */
  async violateProtocol ({ link, findHost, waitUntil }, { phone }) {
    const [host, { hub }] = [findHost(phone), phone.runtime]
    if (!host?.select(selectIsHost)) return
    const sentUs = phone.services.clock.getMonotonicUs()
    let hasArrived = false
    const unsubscribe = hub.onMessage('clock/pong', ({ body }) => { hasArrived ||= body.localSentUs >= sentUs })
    hub.onPeerLost(unsubscribe)
    hub.onPeerConnected(unsubscribe)
    hub.onViolation(() => { hasArrived = true })
    phone.hasViolatedProtocol = true
    sendForbiddenMessage(hub, host.id, 'membership/end', {})
    await waitUntil(() => hasArrived, DELIVERY_TIMEOUT_MS)
    const isNamed = host.select(selectMembershipProblem)?.code === 'link/protocol-violation'
    assertGuarantee('roles', isNamed || !hasArrived || !link.isSteady(), `${host.name} does not name a violation`)
  }
}
