// Codes that people read and type, in Crockford's base 32, which has no I, L, O or U. Each character holds 5 bits.

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
// White space, the hyphen, and the dashes that keyboards and messengers substitute for it.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g

export const createCodePattern = (length) => new RegExp(`^[${ALPHABET}]{${length}}$`)

export const generateCode = (getRandomBytes, length) =>
  Array.from(getRandomBytes(length), (byte) => ALPHABET[byte % ALPHABET.length]).join('')

/** Returns the canonical form of a typed code, or null if `text` is not a code of `length` characters. */
export function parseCode (text, length) {
  const code = text.toUpperCase().replace(SEPARATOR_PATTERN, '').replace(/O/g, '0').replace(/[IL]/g, '1')
  return createCodePattern(length).test(code) ? code : null
}

export const formatCode = (code, separator = '-') => code.match(/.{4}/g).join(separator)
