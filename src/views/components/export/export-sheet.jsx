import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { findProxyClip } from '#core/editing/editor/proxy-errors.js'
import { buildExportPlan } from '#core/editing/export/export-plan.js'
import { selectExport, selectIsExportBusy } from '#core/editing/export/export-slice.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { AlertBox } from '#views/components/common/alert-box.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useKeepAwake } from '#views/hooks/use-keep-awake.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatGaps, formatOmissions } from '#views/texts/coverage-texts.js'
import { formatOutputSize } from '#views/texts/export-texts.js'
import { formatBytes, formatDuration, joinDetails } from '#views/texts/format.js'

import { ExportDestinations } from './export-destinations.jsx'
import { ExportOptions } from './export-options.jsx'
import { ExportProgress } from './export-progress.jsx'
import { ReplaceProxyButton } from './replace-proxy-button.jsx'

/**
 * The options, the progress and the result of the export of `composition`. While the export is busy, the sheet can be
 * dismissed only for the length of a take, so that the user can reach the shoot.
 */
export function ExportSheet ({ composition }) {
  const isInVault = composition.takes.some((take) => take.isInVault)
  const { exporter } = useControllers()
  const exportState = useSelector(selectExport)
  const isBusy = useSelector(selectIsExportBusy)
  const isRecording = exportState.pauseReason === 'recording'
  const [isHidden, setIsHidden] = useState(false)
  if (isHidden && !isRecording) setIsHidden(false)
  useKeepAwake(isBusy)
  // The vault unmounts its take when it locks, and no plaintext export may remain then.
  useEffect(() => () => { exporter[isInVault ? 'discardExport' : 'closeExport']() }, [exporter, isInVault])
  if (exportState.takeId !== composition.id || isHidden) return null

  const hideSheet = isRecording ? () => setIsHidden(true) : undefined
  return (
    <Sheet title='Export' onClose={isBusy ? hideSheet : exporter.closeExport}>
      {exportState.status === 'choosing'
        ? <ExportOptions composition={composition} selectedRange={exportState.options.range} />
        : <ExportStatus composition={composition} exportState={exportState} isInVault={isInVault} isBusy={isBusy} />}
    </Sheet>
  )
}

function ExportStatus ({ composition: { id, takes }, exportState, isInVault, isBusy }) {
  const { exporter } = useControllers()
  const { status, options, file, problem, gaps, signature } = exportState
  const plan = useMemo(() => buildExportPlan(takes, options), [takes, options])
  const isOutdated = status === 'finished' && signature !== computeJoinedSignature(takes)

  return (
    <>
      <AppText color='textSecondary'>
        {joinDetails(
          formatOutputSize(plan), formatDuration(plan.durationUs / 1000), file && formatBytes(file.sizeBytes)
        )}
      </AppText>
      {problem && <ExportProblem takes={takes} problem={problem} />}
      {gaps.length > 0 && status !== 'failed' && (
        <AlertBox
          tone='warning'
          title={`This video is made ${formatOmissions(gaps)}`}
          message={isOutdated ? undefined : `${formatGaps(gaps)}.`}
        />
      )}
      {isOutdated && <AppText color='warning'>The take has changed since this video was made.</AppText>}
      {status === 'rendering' && <ExportProgress {...exportState} isInVault={isInVault} />}
      {(status === 'failed' || isOutdated) && (
        <Button label='Export again' variant='primary' onPress={() => exporter.startExport(id, options)} />
      )}
      {file &&
        <ExportDestinations {...exportState} isInVault={isInVault} hasVideo={Boolean(plan.video)} isBusy={isBusy} />}
    </>
  )
}

function ExportProblem ({ takes, problem }) {
  if (problem.code !== 'editor/damaged-proxy') return <ProblemAlert problem={problem} />
  const take = takes.find((other) => findProxyClip(other, problem.params.path))
  const clip = take && findProxyClip(take, problem.params.path)
  if (!clip) return <ProblemAlert problem={{ ...problem, code: 'editor/proxy-removed' }} />
  return <ProblemAlert problem={problem}><ReplaceProxyButton takeId={take.id} clip={clip} /></ProblemAlert>
}
