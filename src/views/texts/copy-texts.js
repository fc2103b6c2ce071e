// What remains after a deletion, in the user's words. Each function returns `{ text, isWarning }` lines, worst first.

import { formatCount, formatNumbered } from './format.js'

const MAX_NAMED_TAKE_COUNT = 4

const listLines = (rules, copies, field, formatSubject) => rules.flatMap(([state, isWarning, formatText]) => {
  const matches = copies.filter((copy) => copy[field] === state)
  return matches.length > 0 ? { text: formatText(formatSubject(matches)), isWarning } : []
})

const ORIGINAL_LINES = [
  ['deleted', true, (cameras) => `This removes the last known copy of ${cameras}. The originals were deleted.`],
  ['presumed', true, (cameras) => `This removes the last known copy of ${cameras}. ` +
    'The originals should still be where they were recorded, but cannot be checked from here.'],
  ['known', false, (cameras) => `The originals of ${cameras} are still where they were recorded.`],
  ['imported', false, (cameras) => `The originals of ${cameras} were imported to a computer.`]
]

/** `copies` is the result of `selectTakeCopies`. */
export function listTakeCopyLines (copies, takeCount) {
  return listLines(ORIGINAL_LINES, copies, 'originalState', (matches) => {
    const cameras = formatNumbered('camera', matches.map(({ slot }) => slot))
    const numbers = new Set(matches.map(({ takeNumber }) => takeNumber))
    const takes =
      numbers.size > MAX_NAMED_TAKE_COUNT ? formatCount(numbers.size, 'take') : formatNumbered('take', numbers)
    return takeCount === 1 ? cameras : `${cameras} in ${takes}`
  })
}

// `subset` is null for a single recording.
const FULL_COPY_LINES = [
  ['none', true, (subset) => subset
    ? `For ${subset}, this is the only full-quality copy. It cannot be brought back.`
    : 'This is the only full-quality copy. It cannot be brought back.'],
  ['presumed', true, (subset) => `${subset ? `For ${subset}, this` : 'This'} is the last known full-quality copy. ` +
    'Another was saved outside Tallycut, which cannot check that it is still there.'],
  ['imported', false, (subset) =>
    `A computer has a verified copy${subset ? ` of ${subset}` : ''}, as of its last check.`]
]

const PROXY_LINES = [
  ['unsent', true, (subset) => subset
    ? `For ${subset}, the 1080p copy has not reached the Lead or Deck, so the take will lose that angle.`
    : 'Its 1080p copy has not reached the Lead or Deck, so the take will lose this angle.'],
  ['deleted', false, (subset) => `The Lead or Deck no longer has a 1080p copy${subset ? ` of ${subset}` : ''}.`],
  ['presumed', false, (subset) =>
    `The Lead or Deck should have a 1080p copy${subset ? ` of ${subset}` : ''}, but cannot be checked from here.`],
  ['known', false, (subset) => `The Lead or Deck has a 1080p copy${subset ? ` of ${subset}` : ''}.`]
]

/** `copies` is the result of `selectRecordingCopies`. */
export function listRecordingCopyLines (copies) {
  function formatSubset ({ length }) {
    if (copies.length === 1) return null
    return length === copies.length ? 'each of them' : `${length} of them`
  }
  return [
    ...listLines(FULL_COPY_LINES, copies, 'fullCopyState', formatSubset),
    ...listLines(PROXY_LINES, copies, 'proxyState', formatSubset)
  ].sort((left, right) => right.isWarning - left.isWarning)
}
