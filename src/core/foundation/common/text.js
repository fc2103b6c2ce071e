// Makes untrusted text safe to show as a label.

// Control characters, white space, and the bidirectional controls with which a label could reorder the text around it.
const SEPARATOR_PATTERN = /[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu
const MAX_INPUT_LENGTH = 4096

/** Returns `text` as one line of at most `maxLength` code points. It may be empty. */
export const normalizeLabel = (text, maxLength) =>
  Array.from(text.slice(0, MAX_INPUT_LENGTH).replace(SEPARATOR_PATTERN, ' ').trim()).slice(0, maxLength).join('').trim()

export const padTwoDigits = (value) => String(value).padStart(2, '0')
