import { useSelector } from 'react-redux'

import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { listSlotsWithoutLiveProxy } from '#views/components/role-screen/camera-status-text.js'
import { formatNumbered } from '#views/texts/format.js'

/** Names the shoot's cameras whose video format has no live proxy. */
export function LiveProxyNote ({ isLocalOnly }) {
  const localSlot = useSelector(selectLocalSlot)
  const slots = listSlotsWithoutLiveProxy(useSelector(selectCameraStates))
    .filter((slot) => !isLocalOnly || slot === localSlot)

  return slots.length > 0 && (
    <AppText variant='caption' color='warning'>
      {formatNumbered('Camera', slots)} can’t make a copy while recording in this format, so takes arrive later. A lower
      resolution or frame rate, or SDR, may avoid the wait.
    </AppText>
  )
}
