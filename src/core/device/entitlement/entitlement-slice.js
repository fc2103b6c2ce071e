// This device's tier and seat loans, and the progress of each request to the store or the server.

import { createSlice } from '@reduxjs/toolkit'

import { createSelector } from '#core/foundation/common/selectors.js'

import { getRemainingMs } from './seat-time.js'
import { getTierLimits } from './tier-limits.js'

const SEAT_WARNING_MINUTES = 30
const IDLE_REQUEST = { isBusy: false, outcome: null }

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    // See entitlement-cache.js.
    cache: {
      purchaseState: 'none',
      purchasePendingSince: null,
      seat: null,
      lentCodes: [],
      createRequestId: null,
      redeemRequests: []
    },
    product: null,
    // By request name. `outcome` is the `{ code, params }` of a success or a failure.
    requests: {}
  },
  reducers: {
    updateCache (entitlement, { payload }) { Object.assign(entitlement.cache, payload) },
    setProduct (entitlement, { payload }) { entitlement.product = payload },
    setRequest (entitlement, { payload: { name, ...request } }) {
      entitlement.requests[name] = { ...IDLE_REQUEST, ...request }
    }
  }
})

export const selectEntitlementCache = (state) => state.entitlement.cache
export const selectProduct = (state) => state.entitlement.product
export const selectIsPurchasePending = (state) => selectEntitlementCache(state).purchasePendingSince !== null

/** `name` is `product`, `purchase`, `restore`, `lend`, `cancel <code>`, `redeem` or `verify`. */
export const selectRequest = (state, name) => state.entitlement.requests[name] ?? IDLE_REQUEST

/** `expiresAt` is that of the last borrowed seat, also once it has expired. */
export const selectEntitlement = createSelector(selectEntitlementCache, ({ purchaseState, seat, lentCodes }) => {
  const borrowedTier = seat && getRemainingMs(seat) > 0 ? 'lent' : 'free'
  return { tier: purchaseState === 'purchased' ? 'pro' : borrowedTier, expiresAt: seat?.expiresAt ?? null, lentCodes }
})

export const selectTier = (state) => selectEntitlement(state).tier
export const selectTierLimits = (state) => getTierLimits(selectTier(state))

/** Whether only this device's clocks, and not the server, have ended the seat. */
export function selectIsExpiryUnverified (state) {
  const { seat } = selectEntitlementCache(state)
  return selectTier(state) === 'free' && seat !== null && seat.verifiedAt < seat.expiresAt
}

/** The warning that a borrowed seat is about to end, or null. */
export const selectSeatEndingProblem = createSelector([selectTier, selectEntitlementCache], (tier, { seat }) => {
  const minutesLeft = tier === 'lent' ? Math.ceil(getRemainingMs(seat) / 60_000) : Infinity
  return minutesLeft <= SEAT_WARNING_MINUTES ? { code: 'seat-loan/ending', params: { minutesLeft } } : null
})
