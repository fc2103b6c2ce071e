// A Take in the user's words.

import { selectEditSummary } from '#core/editing/editor/editor-selectors.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { getOriginal, sumTakeBytes } from '#core/library/copies/copy-selectors.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { hasVideo, listJoinedCoverageGaps, listSlotCoverages } from '#core/library/takes/take-coverage.js'
import { isTakeEditable } from '#core/library/takes/take.js'
import { computeTransferFraction } from '#views/components/transfers/pending-transfers.js'
import { formatGaps, formatOmissions } from '#views/texts/coverage-texts.js'
import {
  formatBytes, formatCount, formatDuration, formatFrameDuration, formatNumbered, formatPercent, formatTime,
  formatTimeLeft, joinDetails
} from '#views/texts/format.js'

function describeExportStatus (takes, { wasExported, isCurrent }) {
  const gaps = listJoinedCoverageGaps(takes)
  const label = isCurrent ? 'Exported' : wasExported ? 'Changed since export' : 'Ready'
  if (gaps.length === 0) return { text: label, color: 'text' }
  return { text: isCurrent ? `${label} ${formatOmissions(gaps)}` : `${label}. ${formatGaps(gaps)}`, color: 'warning' }
}

/** Returns `{ text, color }`. `transfer` is the take's entry in `selectIncomingTransfers`, if it has one. */
export function describeStatus (take, transfer) {
  if (take.status === 'recording') return { text: 'Recording', color: 'text' }
  if (take.status === 'receiving') {
    const fraction = computeTransferFraction(transfer?.cameras ?? [])
    const text = joinDetails('Receiving', formatPercent(fraction), formatTimeLeft(transfer?.secondsLeft))
    return { text, color: 'warning' }
  }
  if (!hasVideo(take)) return { text: transfer ? 'No video yet' : 'No video', color: 'warning' }
  return describeExportStatus([take], { wasExported: take.exportedAt, isCurrent: take.status === 'exported' })
}

/** As `describeStatus`. `takes` are those of `project` that remain. */
export function describeProjectStatus ({ exportSignature }, takes) {
  if (takes.length === 0) return { text: 'Its takes were deleted', color: 'warning' }
  const isCurrent = Boolean(exportSignature) && exportSignature === computeJoinedSignature(takes)
  return describeExportStatus(takes, { wasExported: exportSignature, isCurrent })
}

export const formatEditedLength = (takes) =>
  formatFrameDuration(sumValues(takes, (take) => selectEditSummary(take).frameCount), takes[0].fps)

export function formatContents (take) {
  const coverages = listSlotCoverages(take)
  const cameras = formatCount(coverages.length, 'camera')
  if (!take.isStopped) return cameras
  const videoCount = coverages.filter(({ extent }) => extent !== 'none').length
  const camerasText = videoCount < coverages.length ? `${videoCount} of ${cameras}` : cameras
  const hasEdit = isTakeEditable(take) && videoCount > 0
  return joinDetails(hasEdit ? formatEditedLength([take]) : formatDuration(take.durationMs), camerasText)
}

export const formatTimeAndSize = (take) =>
  joinDetails(formatTime(take.createdAt), take.isStopped && formatBytes(sumTakeBytes([take])))

/** What the cameras have reported of the take's full-quality files, or null if there is nothing to say. */
export function formatOriginals (take) {
  const originals = take.clips.map(({ id, slot }) => ({ slot, ...getOriginal(take, id) }))
  const deletedSlots = originals.filter(({ isStored, isImported }) => !isStored && !isImported).map(({ slot }) => slot)
  if (deletedSlots.length > 0) return `Original deleted on ${formatNumbered('camera', deletedSlots)}`
  const importedCount = originals.filter(({ isImported }) => isImported).length
  if (importedCount === 0) return null
  if (importedCount === originals.length) return 'Originals imported'
  return `${importedCount} of ${originals.length} originals imported`
}
