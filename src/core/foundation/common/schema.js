// Schemas for everything that arrives from a peer or from storage. They are Valibot objects, which validate without
// generating code, so the first use of a schema costs no more than any other.

import * as v from 'valibot'

import { mapValues } from './objects.js'
import { SLOTS } from './slots.js'
import { UUID_PATTERN } from './uuid.js'

const MAX_INTEGER = Number.MAX_SAFE_INTEGER

export const defineEnum = (values) => v.picklist(values)
export const defineLiteral = (value) => v.literal(value)
export const defineNullable = (schema) => v.nullable(schema)
export const defineUnion = (schemas) => v.union(schemas)
/** A union of objects that differ in the property `key`. */
export const defineVariant = (key, schemas) => v.variant(key, schemas)

export const defineInteger = (minimum, maximum = MAX_INTEGER) =>
  v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum))
export const defineNumber = (minimum, maximum = Number.MAX_VALUE) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum))

export const defineString = (maxCodePointCount) => v.pipe(v.string(), v.maxCodePoints(maxCodePointCount))
export const definePattern = (pattern) => v.pipe(v.string(), v.regex(pattern))

export const defineArray = (itemSchema, maxItemCount) =>
  maxItemCount ? v.pipe(v.array(itemSchema), v.maxLength(maxItemCount)) : v.array(itemSchema)
export const defineTuple = (itemSchemas) => v.strictTuple(itemSchemas)
export const defineDictionary = (valueSchema) => v.record(v.string(), valueSchema)

const mergeProperties = (requiredProperties, optionalProperties = {}) => ({
  ...requiredProperties,
  ...mapValues(optionalProperties, (schema) => v.optional(schema))
})

/** An object with these properties. The result lists their schemas in `entries`. */
export const defineObject = (requiredProperties, optionalProperties) =>
  v.object(mergeProperties(requiredProperties, optionalProperties))

/** An object whose undeclared properties are valid and preserved. */
export const defineOpenObject = (requiredProperties, optionalProperties) =>
  v.looseObject(mergeProperties(requiredProperties, optionalProperties))

export const ANY_SCHEMA = v.unknown()
export const BOOLEAN_SCHEMA = v.boolean()
export const NULL_SCHEMA = v.null()
export const STRING_SCHEMA = v.string()
export const NUMBER_SCHEMA = v.pipe(v.number(), v.finite())
export const COUNT_SCHEMA = defineInteger(0)
export const INSTANT_SCHEMA = v.pipe(v.number(), v.safeInteger())
export const SLOT_SCHEMA = defineEnum(SLOTS)
export const UUID_SCHEMA = definePattern(UUID_PATTERN)
export const SHA256_SCHEMA = definePattern(/^[0-9a-f]{64}$/)
export const PUBLIC_KEY_SCHEMA = definePattern(/^[0-9a-f]{64}$/)
export const DATE_SCHEMA =
  definePattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/)

/** A string is never quoted, because it may be a secret and violations are logged. */
function describeIssue (issue) {
  const path = ['data', ...(issue.path ?? []).map(({ key }) => key)].join('.')
  const received = typeof issue.input === 'string' ? `a string of length ${issue.input.length}` : issue.received
  return `${path} is ${received}, expected ${issue.expected ?? issue.type}`
}

const isEnumIssue = ({ type, input, issues = [] }) =>
  (['picklist', 'variant'].includes(type) && typeof input === 'string') || issues.some(isEnumIssue)

/**
 * For data from another release, which may have more properties than this one declares.
 *
 * @returns {{ value?: unknown, violation: string | null, isUnknownEnumValue?: boolean }} `value` is a copy without the
 *   undeclared properties. `violation` describes the first invalid one, which may be a string that no enum lists.
 */
export function parseKnownFields (schema, input) {
  const { output, issues } = v.safeParse(schema, input, { abortEarly: true })
  if (!issues) return { value: output, violation: null }
  return { violation: describeIssue(issues[0]), isUnknownEnumValue: isEnumIssue(issues[0]) }
}

/** Returns the path of the first property that `input` has and its parsed `output` lacks, or null. */
function findUndeclaredPath (input, output) {
  if (input === output || typeof input !== 'object') return null
  for (const key of Object.keys(input)) {
    if (input[key] === output[key]) continue
    const path = Object.hasOwn(output, key) ? findUndeclaredPath(input[key], output[key]) : ''
    if (path !== null) return `.${key}${path}`
  }
  return null
}

/** Returns a description of the first violation, or null. An undeclared property is a violation. */
export function findSchemaViolation (schema, input) {
  const { value, violation } = parseKnownFields(schema, input)
  if (violation) return violation
  const path = findUndeclaredPath(input, value)
  return path && `data${path} is not a declared property`
}

/**
 * Returns `input` with each invalid part replaced by the same part of `fallbackValue`. An invalid item of an array or
 * a dictionary is left out.
 */
export function replaceInvalidParts (schema, input, fallbackValue) {
  const { value, violation } = parseKnownFields(schema, input)
  if (!violation) return value
  if (typeof input !== 'object' || input === null || Array.isArray(input) !== (schema.type === 'array')) {
    return fallbackValue
  }
  const repairedInput = {
    array: () => input.filter((item) => v.is(schema.item, item)),
    record: () => Object.fromEntries(Object.entries(input).filter(([, item]) => v.is(schema.value, item))),
    object: () => mapValues(schema.entries, (propertySchema, name) =>
      replaceInvalidParts(propertySchema, input[name], fallbackValue?.[name]))
  }[schema.type]?.()
  return parseKnownFields(schema, repairedInput).value ?? fallbackValue
}
