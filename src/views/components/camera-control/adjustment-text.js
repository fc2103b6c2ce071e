// What a camera's screen says while its host is adjusting it, and null otherwise.

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { selectIsAdjustedByHost } from '#core/realtime/camera-control/camera-control-slice.js'

export const selectAdjustmentText = (state) =>
  selectIsAdjustedByHost(state) ? `${selectHost(state)?.role === 'deck' ? 'DECK' : 'LEAD'} IS ADJUSTING` : null
