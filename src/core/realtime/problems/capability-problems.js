import { createSelector } from '#core/foundation/common/selectors.js'
import { selectHost, selectMissingCapabilities } from '#core/peers/membership/membership-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'

/** A problem for each of the host and the cameras that lacks `capability`. */
export const selectCapabilityProblems = createSelector(
  [selectMissingCapabilities, selectCameras, selectHost, (_, capability) => capability],
  (entries, cameras, host, capability) => entries
    .filter((entry) => entry.capability === capability)
    .map(({ deviceId }) => [...cameras, host].find((device) => device?.deviceId === deviceId))
    .filter(Boolean)
    .map(({ name, slot = null }) => ({ code: 'link/capability-missing', params: { name, slot, capability } }))
)
