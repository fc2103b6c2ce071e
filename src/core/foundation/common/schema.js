// JSON Schema validation for everything that arrives from a peer or from storage.

import Ajv from 'ajv'

import { SLOTS } from './slots.js'
import { UUID_PATTERN } from './uuid.js'

// Strict mode already rejects unknown keywords; compiling the meta-schema would only delay start-up.
const ajv = new Ajv({ allowUnionTypes: true, validateSchema: false, meta: false })

export const UUID_SCHEMA = { type: 'string', pattern: UUID_PATTERN }
export const SHA256_SCHEMA = { type: 'string', pattern: '^[0-9a-f]{64}$' }
export const PUBLIC_KEY_SCHEMA = { type: 'string', pattern: '^[0-9a-f]{64}$' }
export const SLOT_SCHEMA = { type: 'integer', minimum: 1, maximum: SLOTS.length }
export const COUNT_SCHEMA = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER }
export const INSTANT_SCHEMA = { type: 'integer', minimum: Number.MIN_SAFE_INTEGER, maximum: Number.MAX_SAFE_INTEGER }
export const BOOLEAN_SCHEMA = { type: 'boolean' }
export const NUMBER_SCHEMA = { type: 'number' }
export const STRING_SCHEMA = { type: 'string' }
export const DATE_SCHEMA = {
  type: 'string',
  pattern: '^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$'
}

export const defineString = (maxLength) => ({ type: 'string', maxLength })
export const defineArray = (items, maxItems) => ({ type: 'array', items, ...(maxItems && { maxItems }) })
export const defineNullable = (schema) => ({ anyOf: [{ type: 'null' }, schema] })

/** Returns the schema of an object that has exactly these properties. */
export function defineObject (requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    properties: { ...requiredProperties, ...optionalProperties },
    required: Object.keys(requiredProperties),
    additionalProperties: false
  }
}

/** Returns a description of the first violation, or null. Ajv compiles each schema object once, on first use. */
export function findSchemaViolation (schema, value) {
  const validate = ajv.compile(schema)
  return validate(value) ? null : ajv.errorsText(validate.errors)
}
