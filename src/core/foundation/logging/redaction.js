// Masks everything in a text except words and short tokens. It is an allow-list, so it also covers the messages of
// libraries and of the system. No key, id or code of the app has an allowed form.

import { CODECS } from '#core/foundation/services/camera-settings.js'

export const MASK = '[…]'

// Tokens that are too short to be a six-digit pairing or host code, negative error numbers, and frame sizes.
const SHORT_TOKEN_PATTERN = /^(.{1,5}|-\d{5}|\d{3,4}x\d{3,4})$/
const TOKEN_PATTERN = /[\w+/-]+/g
// A code shown in groups, a list of bytes, or an address, each of which counts as one token.
const DIGIT_SEQUENCE_PATTERN = /\b\d(?:(?:, |[\s,.:])?\d){5,}\b/g
const HEX_SEQUENCE_PATTERN = /\b[\da-f]{2}(?:[ :][\da-f]{2}){5,}\b/gi

// The longest token that can be an identifier. A 32-byte key has 43 characters in base 64.
const MAX_IDENTIFIER_LENGTH = 42
const IDENTIFIER_PATTERNS = [
  /^[A-Z]*[a-z]+([A-Z]+[a-z]+)*[A-Z]*$/,
  /^[A-Z]?[a-z]+([/_-][a-z]+)+$/,
  /^[A-Z]+(_[A-Z]+)+$/,
  // A seat code has 12 capitals or digits.
  /^[A-Z]{1,11}$/
]
// A Wi-Fi passphrase has 12 hexadecimal digits, which can all be letters.
const HEX_PATTERN = /[a-f]{12}/i

const isIdentifier = (token) => token.length <= MAX_IDENTIFIER_LENGTH && !HEX_PATTERN.test(token) &&
  IDENTIFIER_PATTERNS.some((pattern) => pattern.test(token))

const isAllowedToken = (token) => SHORT_TOKEN_PATTERN.test(token) || isIdentifier(token) || CODECS.includes(token)

const joinGroups = (sequence) => sequence.replace(/\W/g, '')

export const redactText = (text) => text
  .replace(HEX_SEQUENCE_PATTERN, joinGroups)
  .replace(DIGIT_SEQUENCE_PATTERN, joinGroups)
  .replace(TOKEN_PATTERN, (token) => isAllowedToken(token) ? token : MASK)
