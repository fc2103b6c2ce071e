// One photo on every camera for each spoken "cheese". A member passes the request to its host, and the host to its
// cameras. Each device identifies a request by when it was spoken, so it acts once however many copies reach it.
// Every camera's outcome returns the same way, to the devices that heard the word.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { selectHost, selectMembers, selectNeedsCamera } from '#core/peers/membership/membership-slice.js'
import { selectLocalCameraState } from '#core/shoot/session/camera-state.js'
import { VOICE_MERGE_WINDOW_MS } from '#core/shoot/session/host/take-events.js'
import { selectSharedState } from '#core/shoot/session/session-selectors.js'

import { MAX_COMMAND_AGE_US } from './voice-commands.js'

const MAX_HANDLED_REQUEST_COUNT = 64
const CAMERA_TIMEOUT_MS = MAX_COMMAND_AGE_US / 1000
// The host answers only after its slowest camera.
const HOST_TIMEOUT_MS = CAMERA_TIMEOUT_MS + 1000

const NOTICE_CODES_BY_STATUS = {
  failed: 'voice/photo-failed',
  unconfirmed: 'voice/photo-unconfirmed',
  unsupported: 'link/capability-missing'
}

export function createGroupPhoto ({ store, clock, logger, hub, notices, session, photos }) {
  let handledRequests = []

  const getSessionId = () => selectSharedState(store.getState())?.session.id

  const findHandledRequest = (spokenAtUs) => handledRequests.find((request) =>
    request.sessionId === getSessionId() && Math.abs(request.spokenAtUs - spokenAtUs) < VOICE_MERGE_WINDOW_MS * 1000)

  async function sendRequest ({ deviceId, name }, spokenAtUs, timeoutMs) {
    try {
      const body = { sessionId: getSessionId(), spokenAtUs }
      return (await hub.sendCommand(deviceId, 'voice/photo', body, { timeoutMs })).outcomes
    } catch (error) {
      logger.warn('a device did not confirm voice/photo', error)
      return [{ name, status: error.code === 'link/capability-missing' ? 'unsupported' : 'unconfirmed' }]
    }
  }

  async function captureLocalPhoto () {
    const { name } = selectLocalCameraState(store.getState()) ?? selectLocalDevice(store.getState())
    return [{ name, status: await photos.capturePhoto() ? 'taken' : 'failed' }]
  }

  /** Resolves to the outcomes of this device's camera and, on a host, of its members' cameras. */
  function capturePhotos (spokenAtUs) {
    const handledRequest = findHandledRequest(spokenAtUs)
    if (handledRequest) return handledRequest.outcomes
    const state = store.getState()
    const cameras = selectMembers(state).filter(({ role }) => role === 'camera')
    const outcomes = Promise.all([
      ...cameras.map((camera) => sendRequest(camera, spokenAtUs, CAMERA_TIMEOUT_MS)),
      selectNeedsCamera(state) ? captureLocalPhoto() : []
    ]).then((lists) => lists.flat())
    const request = { sessionId: getSessionId(), spokenAtUs, outcomes }
    handledRequests = [request, ...handledRequests].slice(0, MAX_HANDLED_REQUEST_COUNT)
    return outcomes
  }

  /** For a word that this device heard. `spokenAtUs` is session time. */
  async function requestPhoto (spokenAtUs) {
    const attempt = notices.startAttempt('groupPhoto')
    const host = selectHost(store.getState())
    const [hostOutcomes, localOutcomes] =
      await Promise.all([host ? sendRequest(host, spokenAtUs, HOST_TIMEOUT_MS) : [], capturePhotos(spokenAtUs)])
    const isUnlisted = ({ name }) => hostOutcomes.every((outcome) => outcome.name !== name)
    const outcomes = [...hostOutcomes, ...localOutcomes.filter(isUnlisted)]
    const failures = outcomes.filter(({ status }) => status !== 'taken')
    for (const { name, status } of failures) {
      const params = status === 'unsupported' ? { capability: 'group-photo', name } : { name }
      attempt.showNotice(NOTICE_CODES_BY_STATUS[status], params)
    }
    const photoCount = outcomes.length - failures.length
    attempt.showNotice('photos/group-result', { photoCount, isComplete: failures.length === 0 })
  }

  async function handleRequest ({ body: { sessionId, spokenAtUs } }) {
    const nowUs = sessionId === getSessionId() ? session.convertToSessionUs(clock.getMonotonicUs()) : null
    if (nowUs === null) throw new AppError('session/not-synced', `the time of sessionId ${sessionId} is unknown`)
    if (!findHandledRequest(spokenAtUs) && Math.abs(nowUs - spokenAtUs) > MAX_COMMAND_AGE_US) {
      throw new AppError('session/command-expired', `spokenAtUs ${spokenAtUs} is too far from ${nowUs}`)
    }
    return { outcomes: await capturePhotos(spokenAtUs) }
  }

  return {
    requestPhoto,
    isHandled: (spokenAtUs) => findHandledRequest(spokenAtUs) !== undefined,
    acceptRequests: () => hub.onCommand('voice/photo', handleRequest)
  }
}
