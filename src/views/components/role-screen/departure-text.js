import { selectArrivedFraction, selectCanMemberLeave } from '#core/shoot/session/departure-selectors.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { formatPercent } from '#views/texts/format.js'

/** What a host says about one camera's copies between takes, or null. */
export function selectDepartureText (state, { deviceId, slot, isLocal }) {
  if (isLocal || slot === null || selectIsRolling(state)) return null
  if (selectCanMemberLeave(state, deviceId)) return state.session.take && 'Can leave'
  const fraction = selectArrivedFraction(state, deviceId)
  return fraction === null ? 'Must stay' : `Must stay · ${formatPercent(fraction)} arrived`
}
