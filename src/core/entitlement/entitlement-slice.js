// This device's tier.

import { createSlice } from '@reduxjs/toolkit'

import { getTierLimits } from './tier-limits.js'

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { tier: 'free' },
  reducers: {
    updateEntitlement: (entitlement, { payload }) => ({ ...entitlement, ...payload })
  }
})

export const selectTier = (state) => state.entitlement.tier
export const selectTierLimits = (state) => getTierLimits(selectTier(state))
