import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectUpload } from '#core/library/transfers/transfers-slice.js'
import { selectHasHostLeft, selectHost } from '#core/peers/membership/membership-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'
import { formatTimeLeft, joinDetails } from '#views/texts/format.js'

export const formatUpload = (upload) =>
  joinDetails('Sending copy', upload && `${Math.floor(upload.fraction * 100)}%`, formatTimeLeft(upload?.secondsLeft))

/** What a camera says about the copies that its host still lacks, or null if there are none. */
export function selectSendingText (state) {
  if (!selectHasUnsentClips(state, selectHost(state)?.deviceId)) return null
  if (selectHasHostContact(state)) return joinDetails(formatUpload(selectUpload(state)), 'stay nearby')
  return selectHasHostLeft(state) ? 'Copy waiting for the host' : 'Copy waiting · move closer'
}
