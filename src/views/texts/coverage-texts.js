// How much of a take its cameras have, in the user's words. A gap is a slot's Coverage that is not full.

import { formatDuration, formatNumbered } from './format.js'

const formatCoveredDuration = ({ coveredMs, durationMs }) =>
  `${formatDuration(coveredMs)} of ${formatDuration(durationMs)}`

/** What a camera delivered, once it has nothing more to send. */
export const formatCoverage = (coverage) =>
  ({ full: 'Done', none: 'No video' })[coverage.extent] ?? formatCoveredDuration(coverage)

const formatTakeSuffix = (takeNumber) => takeNumber === undefined ? '' : ` of take ${takeNumber}`

function formatGap (gap) {
  const { slot, takeNumber, extent, isPending } = gap
  const camera = `Camera ${slot}${formatTakeSuffix(takeNumber)}`
  if (extent === 'partial') return `${camera} has ${formatCoveredDuration(gap)}${isPending ? ' so far' : ''}`
  return `${camera} ${isPending ? 'has not arrived' : 'has no video'}`
}

export const formatGaps = (gaps) => [...new Set(gaps.map(formatGap))].join('. ')

const listTakeOmissions = (gaps, takeNumber) =>
  [['none', 'camera'], ['partial', 'part of camera']].flatMap(([extent, noun]) => {
    const slots = gaps.filter((gap) => gap.takeNumber === takeNumber && gap.extent === extent).map(({ slot }) => slot)
    return slots.length > 0 ? formatNumbered(noun, slots) + formatTakeSuffix(takeNumber) : []
  })

/** `without camera 2 and part of cameras 3 and 4`, or for a project `without camera 2 of take 5` */
export function formatOmissions (gaps) {
  const takeNumbers = [...new Set(gaps.map(({ takeNumber }) => takeNumber))]
  return `without ${takeNumbers.flatMap((takeNumber) => listTakeOmissions(gaps, takeNumber)).join(' and ')}`
}
