// What a phone tells its user when it asks whether to continue an interrupted take.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'

import { selectInterruption } from './session-selectors.js'

/**
 * Null, or `{ kind, number, keptMs }`. `kind` is `lead`, `deck`, `solo` or `member`. `keptMs` is the duration of this
 * phone's recordings of the take, or on a Deck how long it had been switching.
 */
export const selectResumeQuestion = createSelector(
  [selectInterruption, selectAllRecordings, selectLocalDevice],
  (interruption, recordings, localDevice) => {
    if (!interruption?.isAsked) return null
    const { id, number, hostDeviceId, hostRole, startUs } = interruption.take.header
    const hostKind = hostRole === 'camera' ? 'solo' : hostRole
    const kind = hostDeviceId === localDevice.id ? hostKind : 'member'
    const recordedMs = recordings
      .filter(({ take, status }) => take?.id === id && status !== 'damaged')
      .reduce((totalMs, { durationMs }) => totalMs + durationMs, 0)
    return { kind, number, keptMs: kind === 'deck' ? (interruption.sinceUs - startUs) / 1000 : recordedMs }
  }
)
