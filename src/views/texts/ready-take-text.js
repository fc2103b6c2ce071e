// What a host says of a take once it can be edited.

import { hasVideo, listCoverageGaps, listSlotCoverages } from '#core/library/takes/take-coverage.js'
import { listClipProblems } from '#core/library/takes/take.js'

import { getCodeText } from './code-texts.js'
import { formatGaps } from './coverage-texts.js'

/** Returns `{ title, detail, tone }`. */
export function describeReadyTake (take) {
  const [problem] = listClipProblems(take)
  const isPending = listSlotCoverages(take).some((coverage) => coverage.isPending)
  const title = `Take ${take.number} ${hasVideo(take) ? 'is ready' : `has no video${isPending ? ' yet' : ''}`}`
  if (isPending) return { title, detail: 'A copy is missing', tone: 'warning' }
  const detail = problem ? getCodeText(problem).title : formatGaps(listCoverageGaps(take))
  return detail ? { title, detail, tone: 'warning' } : { title, detail: '100% arrived', tone: 'info' }
}
