// Which other copies remain when takes or recordings are deleted. A file on another phone is known only while that
// phone is connected and has reported. Otherwise it is presumed, unless it was reported as deleted.

import { isRecordingImported } from '#core/capture/recordings/recording-copies.js'
import { selectRecordingsNewestFirst } from '#core/capture/recordings/recordings-slice.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { listProxyFiles } from '#core/library/takes/take.js'
import { selectClipEntries } from '#core/library/takes/takes-slice.js'
import { getClipKey, selectCanCarryProxy } from '#core/library/transfers/transfers-slice.js'

const UNREPORTED_ORIGINAL = { isStored: true, isImported: false }

/** What the camera last reported of the full-quality file of a clip. */
export const getOriginal = (take, clipId) => take.originals?.[clipId] ?? UNREPORTED_ORIGINAL

/** The takes that hold a playable proxy of the recording `{ deviceId, id }`. */
export const selectTakesWithProxy = (state, recording) =>
  selectClipEntries(state, recording).filter(({ clip }) => clip.proxyPath).map(({ take }) => take)

const selectPeerCopyState = (state, deviceId) =>
  state.transfers.hasReportedCopies[deviceId] && selectCanCarryProxy(state, deviceId) ? 'known' : 'presumed'

function selectOriginalState (state, take, { id, deviceId, isUnidentified }) {
  const { isStored, isImported } = getOriginal(take, id)
  if (isImported) return 'imported'
  if (!isStored) return 'deleted'
  return isUnidentified ? 'presumed' : selectPeerCopyState(state, deviceId)
}

/**
 * Returns `{ takeNumber, slot, originalState }` for each proxy that deleting `takes` removes. `originalState` is
 * `imported`, `known`, `presumed` or `deleted`. With the last two, the proxy is the last known copy.
 */
export function selectTakeCopies (state, takes) {
  const takeIds = new Set(takes.map(({ id }) => id))
  return takes.flatMap((take) => take.clips
    .filter((clip) => clip.proxyPath && selectTakesWithProxy(state, clip).every(({ id }) => takeIds.has(id)))
    .map((clip) =>
      ({ takeNumber: take.number, slot: clip.slot, originalState: selectOriginalState(state, take, clip) })))
}

function selectProxyState (state, { take, status, isProxyNeeded, isProxyDeleted }) {
  if (!take?.hostDeviceId || status === 'damaged') return 'none'
  if (isProxyNeeded) return 'unsent'
  return isProxyDeleted ? 'deleted' : selectPeerCopyState(state, take.hostDeviceId)
}

/**
 * Returns the other copies of each of `recordings`. `fullCopyState` is `imported`, `presumed` (the app cannot read the
 * photo library or Files) or `none`. `proxyState` is `known`, `presumed`, `deleted`, `unsent` or `none`.
 */
export const selectRecordingCopies = (state, recordings) => recordings.map((recording) => ({
  fullCopyState: isRecordingImported(recording) ? 'imported' : recording.hasCopy ? 'presumed' : 'none',
  proxyState: selectProxyState(state, recording)
}))

/** The recordings that a desktop holds, apart from those from which a host still needs a proxy. */
export const selectImportedRecordings = createSelector([selectRecordingsNewestFirst], (recordings) =>
  recordings.filter((recording) => isRecordingImported(recording) && !recording.isProxyNeeded))

/** The size of the proxies that have arrived. One that several of `takes` share counts once. */
export function sumTakeBytes (takes) {
  const clipsByKey = new Map(takes.flatMap(({ clips }) => clips).map((clip) => [getClipKey(clip), clip]))
  return sumValues([...clipsByKey.values()].flatMap(listProxyFiles), ({ proxyBytesReceived }) => proxyBytesReceived)
}
