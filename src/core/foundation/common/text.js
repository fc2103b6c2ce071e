// Makes untrusted text safe to show as a label, or to use in a file name.

// Control characters, white space, and the bidirectional controls with which a label could reorder the text around it.
const SEPARATOR_PATTERN = /[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu
const MAX_INPUT_LENGTH = 4096
const MAX_FILE_LABEL_LENGTH = 32

/** Returns `text` as one line of at most `maxLength` code points. It may be empty. */
export const normalizeLabel = (text, maxLength) =>
  Array.from(text.slice(0, MAX_INPUT_LENGTH).replace(SEPARATOR_PATTERN, ' ').trim()).slice(0, maxLength).join('').trim()

/** `Zoë’s iPhone` gives `Zoes-iPhone`. A name without Latin letters or digits gives an empty label. */
export const formatFileLabel = (name) =>
  (name.normalize('NFKD').replace(/[\p{M}'’]/gu, '').match(/[A-Za-z0-9]+/g) ?? [])
    .join('-').slice(0, MAX_FILE_LABEL_LENGTH)

export const padTwoDigits = (value) => String(value).padStart(2, '0')
