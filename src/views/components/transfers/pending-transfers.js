import { sumValues } from '#core/foundation/common/numbers.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { isTakeEditable } from '#core/library/takes/take.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'

/** The entries of `selectIncomingTransfers` whose take cannot be edited yet, newest first. Empty on a member. */
export const selectPendingTransfers = createSelector([selectIncomingTransfers, selectIsHost], (transfers, isHost) =>
  transfers.filter(({ take }) => isHost && !isTakeEditable(take)).reverse())

/** The mean progress of a transfer's cameras, from 0 to 1. A skipped camera does not count. */
export function computeTransferFraction (cameras) {
  const awaitedCameras = cameras.filter(({ isSkipped }) => !isSkipped)
  return sumValues(awaitedCameras, ({ fraction }) => fraction) / Math.max(1, awaitedCameras.length)
}
