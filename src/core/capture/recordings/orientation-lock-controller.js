// A file keeps the orientation of its first frame, so the interface does not turn while this device records.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectIsRecording } from './recordings-slice.js'

export const createOrientationLockController = ({ store, system }) => ({
  dispose: subscribeToSelector(store, selectIsRecording, (isRecording) => system.setOrientationLocked(isRecording))
})
