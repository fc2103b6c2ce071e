import { useSelector } from 'react-redux'

import { selectCapabilityCheck } from '#core/peers/membership/membership-slice.js'

/** Whether this device cannot have the feature from `camera`, which may be undefined. */
export const useIsCapabilityMissing = (camera, capability) =>
  useSelector(selectCapabilityCheck)(camera?.deviceId, capability) && !camera?.isLocal
