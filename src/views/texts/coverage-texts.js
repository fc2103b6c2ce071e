// How much of a take its cameras have, in the user's words. A gap is a slot's Coverage that is not full.

import { formatDuration, formatNumbered } from './format.js'

const formatCoveredDuration = ({ coveredMs, durationMs }) =>
  `${formatDuration(coveredMs)} of ${formatDuration(durationMs)}`

/** What a camera delivered, once it has nothing more to send. */
export const formatCoverage = (coverage) =>
  ({ full: 'Done', none: 'No video' })[coverage.extent] ?? formatCoveredDuration(coverage)

function formatGap (gap) {
  const { slot, extent, isPending } = gap
  if (extent === 'partial') return `Camera ${slot} has ${formatCoveredDuration(gap)}${isPending ? ' so far' : ''}`
  return `Camera ${slot} ${isPending ? 'has not arrived' : 'has no video'}`
}

export const formatGaps = (gaps) => [...new Set(gaps.map(formatGap))].join('. ')

/** `without camera 2 and part of cameras 3 and 4` */
export function formatOmissions (gaps) {
  const parts = [['none', 'camera'], ['partial', 'part of camera']].flatMap(([extent, noun]) => {
    const slots = gaps.filter((gap) => gap.extent === extent).map(({ slot }) => slot)
    return slots.length > 0 ? formatNumbered(noun, slots) : []
  })
  return `without ${parts.join(' and ')}`
}
