// Validates each request, and replaces its secrets with their hashes, so that no handler can store one.

import { createHash } from 'node:crypto'

import { CODE_LENGTH, MAX_LOAN_DAYS, MIN_LOAN_DAYS, parseLoanCode } from '../src/core/device/entitlement/loan-rules.js'
import {
  defineInteger, defineLiteral, defineObject, defineString, defineVariant, findSchemaViolation, UUID_SCHEMA
} from '../src/core/foundation/common/schema.js'

import { createRefusal } from './refusal.js'

const CALLER_PROPERTIES = { installId: UUID_SCHEMA, requestId: UUID_SCHEMA }

const CREATE_SCHEMA = defineObject({
  ...CALLER_PROPERTIES,
  days: defineInteger(MIN_LOAN_DAYS, MAX_LOAN_DAYS),
  signedPurchase: defineVariant('store', [
    defineObject({ store: defineLiteral('app-store'), signedTransaction: defineString(16_384) }),
    defineObject({ store: defineLiteral('play'), purchaseData: defineString(4096), signature: defineString(1024) })
  ])
})

const CODE_REQUEST_SCHEMA = defineObject({ ...CALLER_PROPERTIES, code: defineString(64) })

export const computeHash = (...parts) => createHash('sha256').update(parts.join('/')).digest('hex')

function parseCaller (schema, data) {
  const violation = findSchemaViolation(schema, data)
  if (violation) throw createRefusal('invalid-request', violation)
  return { installHash: computeHash(data.installId), requestHash: computeHash(data.installId, data.requestId) }
}

export function parseCreateRequest (data) {
  return { ...parseCaller(CREATE_SCHEMA, data), days: data.days, signedPurchase: data.signedPurchase }
}

export function parseCodeRequest (data) {
  const caller = parseCaller(CODE_REQUEST_SCHEMA, data)
  const code = parseLoanCode(data.code)
  if (!code) throw createRefusal('invalid-request', `data/code is not ${CODE_LENGTH} base 32 characters`)
  return { ...caller, code }
}
