// Everything that decides the tier, in one stored record, so that shooting never waits for the store or a server.

import {
  COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineNullable, defineObject, definePattern, INSTANT_SCHEMA,
  STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { entitlementSlice, selectEntitlementCache } from './entitlement-slice.js'
import { CODE_PATTERN } from './loan-rules.js'

const CODE_SCHEMA = definePattern(CODE_PATTERN)
const REDEEM_REQUEST_PROPERTIES = { code: CODE_SCHEMA, requestId: UUID_SCHEMA }

const RECORD_FORMAT = {
  version: 2,
  migrations: { 1: (cache) => ({ ...cache, purchasePendingSince: null }) },
  schema: defineObject({
    purchaseState: defineEnum(['none', 'purchased', 'revoked']),
    purchasePendingSince: defineNullable(DATE_SCHEMA),
    seat: defineNullable(defineObject({
      ...REDEEM_REQUEST_PROPERTIES,
      expiresAt: DATE_SCHEMA,
      // See seat-time.js.
      verifiedAt: DATE_SCHEMA,
      estimatedAt: DATE_SCHEMA,
      wallTimeMs: INSTANT_SCHEMA,
      monotonicUs: INSTANT_SCHEMA
    })),
    lentCodes: defineArray(defineObject({
      code: CODE_SCHEMA,
      days: COUNT_SCHEMA,
      issuedAt: DATE_SCHEMA,
      redeemedBy: defineNullable(STRING_SCHEMA),
      expiresAt: defineNullable(DATE_SCHEMA)
    })),
    // Requests that were sent and not answered. A retry reuses their ids.
    createRequestId: defineNullable(UUID_SCHEMA),
    redeemRequests: defineArray(defineObject(REDEEM_REQUEST_PROPERTIES))
  })
}

export const createEntitlementCache = ({ store, recordStore, notices }) => ({
  ...createPersistedState({
    store,
    recordStore,
    notices,
    key: 'entitlement',
    format: RECORD_FORMAT,
    selectValue: selectEntitlementCache,
    createUpdateAction: entitlementSlice.actions.updateCache
  }),
  getValue: () => selectEntitlementCache(store.getState())
})
