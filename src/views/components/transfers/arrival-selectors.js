import { createSelector } from '@reduxjs/toolkit'

import { isTakeEditable } from '#core/library/takes/take.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'

/** The entries of `selectIncomingTransfers` whose take cannot be edited yet, newest first. Empty on a member. */
export const selectArrivals = createSelector([selectIncomingTransfers, selectIsHost], (transfers, isHost) =>
  transfers.filter(({ take }) => isHost && !isTakeEditable(take)).reverse())
