// The contents of the status line.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { selectStatusItems } from '#core/realtime/problems/problem-selectors.js'
import { selectCameraStates, selectLocalCameraState } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import {
  getStateText, listCameraResources, listSlotsWithoutLiveProxy
} from '#views/components/role-screen/camera-status-text.js'
import { selectSendingText } from '#views/components/role-screen/sending-text.js'
import { computeTransferFraction, selectPendingTransfers } from '#views/components/transfers/pending-transfers.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { formatMinutes, formatNumbered, formatPercent, formatTimeLeft, joinDetails } from '#views/texts/format.js'
import { describeReadyTake } from '#views/texts/ready-take-text.js'

const isUrgent = (item) => item.kind === 'notice' || (getCodeText(item).tone ?? 'error') === 'error'

function listStalledTransfers (transfers) {
  const items = transfers.flatMap(({ cameras }) => cameras).filter(({ isStalled }) => isStalled)
    .map(({ problem }) => ({ ...problem, id: `${problem.code} ${problem.params.slot}`, kind: 'transfer' }))
  return [...new Map(items.map((item) => [item.id, item])).values()]
}

/**
 * `selectStatusItems` and the stalled transfers, whose `kind` is `transfer`. These come last during a take. Between
 * takes they come before the warnings, and replace "Camera N is not connected".
 */
export const selectLineItems = createSelector(
  [selectStatusItems, selectPendingTransfers, selectIsRolling],
  (items, pendingTransfers, isRolling) => {
    const transfers = listStalledTransfers(pendingTransfers)
    if (isRolling || transfers.length === 0) return [...items, ...transfers]

    const isReplaced = ({ code, params }) =>
      code === 'session/camera-disconnected' && transfers.some((transfer) => transfer.params.slot === params.slot)
    return [...items.filter(isUrgent), ...transfers, ...items.filter((item) => !isUrgent(item) && !isReplaced(item))]
  }
)

/** The item that the line shows, or null. On a camera, its upload progress takes priority over its own warning. */
export function selectVisibleItem (state) {
  const isSending = selectRole(state) === 'camera' && !selectIsRolling(state) && selectSendingText(state) !== null
  const isCameraWarning = (item) => item.code.startsWith('session/camera-') && !isUrgent(item)
  return selectLineItems(state).find((item) => !(isSending && isCameraWarning(item))) ?? null
}

function describeProgress ({ take, cameras, secondsLeft }) {
  const fraction = computeTransferFraction(cameras)
  return joinDetails(`Take ${take.number} is arriving`, formatPercent(fraction), formatTimeLeft(secondsLeft))
}

function describeCameras (cameras, countedState) {
  if (cameras.length === 0) return 'No cameras yet'
  const [fullestCamera] = cameras
    .filter(({ state, minutesLeft }) => state !== 'unknown' && minutesLeft !== null)
    .sort((left, right) => left.minutesLeft - right.minutesLeft)
  const slots = countedState === 'ready' ? listSlotsWithoutLiveProxy(cameras) : []
  return joinDetails(
    `${cameras.filter(({ state }) => state === countedState).length} ${countedState}`,
    slots.length > 0
      ? `copy after Cut on ${formatNumbered('camera', slots)}`
      : fullestCamera && `${formatMinutes(fullestCamera.minutesLeft)} of space on camera\u00a0${fullestCamera.slot}`
  )
}

const summarizeReadyTake = weakMapMemoize((take) => {
  const { title, detail, tone } = describeReadyTake(take)
  return { title: joinDetails(title, detail), tone }
})

function selectCameraSummary (state) {
  const sendingText = !selectIsRolling(state) && selectSendingText(state)
  if (sendingText) return { title: sendingText, tone: 'warning' }
  const camera = selectLocalCameraState(state)
  return { title: joinDetails(getStateText(camera), listCameraResources(camera)[0]), tone: 'neutral' }
}

/**
 * The line's `{ title, tone }` while it has no item. `readyTake` is the host's last take if it is editable, or null.
 */
export function selectSummary (state, readyTake) {
  if (selectRole(state) === null) return { title: '', tone: 'neutral' }
  if (selectRole(state) === 'camera') return selectCameraSummary(state)
  const isRolling = selectIsRolling(state)
  const [transfer] = selectPendingTransfers(state)
  if (transfer && !isRolling) return { title: describeProgress(transfer), tone: 'info' }
  if (readyTake && !isRolling) return summarizeReadyTake(readyTake)
  return { title: describeCameras(selectCameraStates(state), isRolling ? 'recording' : 'ready'), tone: 'neutral' }
}
