import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { selectHasHostLeft, selectHost } from '#core/peers/membership/membership-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'

/** What a camera says about the copies that its host still lacks, or null if there are none. */
export function selectSendingText (state) {
  if (!selectHasUnsentClips(state, selectHost(state)?.deviceId)) return null
  if (selectHasHostContact(state)) return 'Sending copy · stay nearby'
  return selectHasHostLeft(state) ? 'Copy waiting for the host' : 'Copy waiting · move closer'
}
