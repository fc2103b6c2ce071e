import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { findProxyClip } from '#core/editing/editor/proxy-errors.js'
import { buildExportPlan } from '#core/editing/export/export-plan.js'
import { selectExport, selectIsExportBusy } from '#core/editing/export/export-slice.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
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
import { ExportOptions, useExportChoices } from './export-options.jsx'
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
  // A Deck or a Remote records nothing, so its export does not pause for a take.
  const isRolling = useSelector(selectIsRolling) || exportState.pauseReason === 'recording'
  const [isHidden, setIsHidden] = useState(false)
  if (isHidden && !isRolling) setIsHidden(false)
  useKeepAwake(isBusy)
  // The vault unmounts its take when it locks, and no plaintext export may remain then.
  useEffect(() => () => { exporter[isInVault ? 'discardExport' : 'closeExport']() }, [exporter, isInVault])
  if (exportState.takeId !== composition.id || isHidden) return null

  const hideSheet = isRolling ? () => setIsHidden(true) : undefined
  const onClose = isBusy ? hideSheet : exporter.closeExport
  return <OpenExportSheet {...{ composition, exportState, isInVault, isBusy, onClose }} />
}

function OpenExportSheet ({ onClose, ...statusProps }) {
  const { composition, exportState: { status, options } } = statusProps
  const { startExport } = useControllers().exporter
  const choices = useExportChoices(composition, options.range)
  const isChoosing = status === 'choosing'
  const footer = isChoosing && (
    <Button
      label='Export'
      variant='primary'
      ignoresSecondTap
      onPress={() => startExport(composition.id, choices.options)}
    />
  )

  return (
    <Sheet title='Export' footer={footer} onClose={onClose}>
      {isChoosing
        ? <ExportOptions takes={composition.takes} selectedRange={options.range} choices={choices} />
        : <ExportStatus {...statusProps} />}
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
