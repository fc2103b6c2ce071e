// One photo on every camera for each spoken "cheese". A member passes the request to its host, and the host to its
// cameras. Each device identifies a request by when it was spoken, so it acts once however many copies reach it.

import { AppError } from '#core/foundation/common/app-error.js'
import { selectHost, selectMembers, selectNeedsCamera } from '#core/peers/membership/membership-slice.js'
import { VOICE_MERGE_WINDOW_MS } from '#core/shoot/session/host/take-events.js'
import { selectSharedState } from '#core/shoot/session/session-selectors.js'

import { MAX_COMMAND_AGE_US } from './voice-commands.js'

const MAX_REMEMBERED_REQUESTS = 64
const TIMEOUT_MS = MAX_COMMAND_AGE_US / 1000

export function createGroupPhoto ({ store, clock, hub, notices, session, photos }) {
  let handledRequests = []

  const getSessionId = () => selectSharedState(store.getState())?.session.id

  const isHandled = (spokenAtUs) => handledRequests.some((request) =>
    request.sessionId === getSessionId() && Math.abs(request.spokenAtUs - spokenAtUs) < VOICE_MERGE_WINDOW_MS * 1000)

  function listRecipients (state) {
    const host = selectHost(state)
    return host ? [host] : selectMembers(state).filter(({ role }) => role === 'camera')
  }

  function sendRequest ({ deviceId, name }, request) {
    hub.sendCommand(deviceId, 'voice/photo', request, { timeoutMs: TIMEOUT_MS }).catch((cause) => {
      if (cause.code === 'link/capability-missing') return notices.showNotice(cause.code, { ...cause.params, name })
      const message = `deviceId ${deviceId} did not confirm voice/photo`
      notices.reportError(new AppError('voice/photo-unconfirmed', message, { params: { name }, cause }))
    })
  }

  /** `spokenAtUs` is session time. */
  function requestPhoto (spokenAtUs, senderDeviceId = null) {
    const state = store.getState()
    const request = { sessionId: getSessionId(), spokenAtUs }
    handledRequests = [request, ...handledRequests].slice(0, MAX_REMEMBERED_REQUESTS)
    for (const recipient of listRecipients(state)) {
      if (recipient.deviceId !== senderDeviceId) sendRequest(recipient, request)
    }
    if (selectNeedsCamera(state)) photos.capturePhoto()
  }

  function handleRequest ({ peer, body: { sessionId, spokenAtUs } }) {
    const nowUs = sessionId === getSessionId() ? session.convertToSessionUs(clock.getMonotonicUs()) : null
    if (nowUs === null) throw new AppError('session/not-synced', `the time of sessionId ${sessionId} is unknown`)
    if (isHandled(spokenAtUs)) return
    if (Math.abs(nowUs - spokenAtUs) > MAX_COMMAND_AGE_US) {
      throw new AppError('session/command-expired', `spokenAtUs ${spokenAtUs} is too far from ${nowUs}`)
    }
    requestPhoto(spokenAtUs, peer.deviceId)
  }

  return { isHandled, requestPhoto, acceptRequests: () => hub.onCommand('voice/photo', handleRequest) }
}
