// Reads from a running app what the simulator needs: the slot for the frame strip, and the step for the page's guide.

import { selectActiveRecording, selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectIsHost, selectLocalSlot, selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { selectIsRolling, selectSwitches } from '#core/shoot/session/session-selectors.js'

const STEPS_BY_TAKE_STATUS = { receiving: 'collect', ready: 'edit', exported: 'play' }

// A camera that restarted during a take has no local slot until it reconnects, so its recording's slot is used.
function selectCameraSlot (state) {
  const isOfActiveTake = ({ take }) => take && take.id === selectActiveRecording(state)?.takeId
  return selectLocalSlot(state) ?? selectAllRecordings(state).find(isOfActiveTake)?.take.slot
}

function selectGuideStep (state) {
  if (selectIsRolling(state)) {
    return selectSwitches(state).length < 2 && selectMembers(state).length > 2 ? 'switch' : 'cut'
  }
  const hasMembers = selectIsHost(state) && selectMembers(state).some(({ isLocal }) => !isLocal)
  const [newestTake] = selectTakesNewestFirst(state)
  if (!hasMembers && newestTake?.status !== 'ready') return 'pair'
  return STEPS_BY_TAKE_STATUS[newestTake?.status] ?? 'roll'
}

export function subscribeToApp ({ phone, runtime: { store, services } }) {
  function subscribeToValue (selector, listener) {
    listener(selector(store.getState()))
    subscribeToSelector(store, selector, listener)
  }

  subscribeToValue(selectCameraSlot, services.camera.setSlot)
  subscribeToValue(selectIsRolling, (isRolling) => phone.setIndicators({ isRolling }))
  subscribeToValue(selectTier, (tier) => phone.setIndicators({ tier }))
  subscribeToValue(selectVoice, ({ isListening }) => phone.setIndicators({ isListening }))
  subscribeToValue(selectGuideStep, (guideStep) => phone.setIndicators({ guideStep }))
}
