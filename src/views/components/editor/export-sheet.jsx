import FolderDown from 'lucide-react-native/icons/folder-down'
import Share from 'lucide-react-native/icons/share'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectJoinedPlan } from '#core/editing/editor/editor-selectors.js'
import { findProxyClip } from '#core/editing/editor/proxy-errors.js'
import { selectExport, selectIsExportBusy } from '#core/editing/export/export-slice.js'
import { computeJoinedSignature } from '#core/library/takes/export-signature.js'
import { AlertBox } from '#views/components/common/alert-box.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useKeepAwake } from '#views/hooks/use-keep-awake.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatGaps, formatOmissions } from '#views/texts/coverage-texts.js'
import { formatBytes, formatDuration } from '#views/texts/format.js'
import { getCompositionName } from '#views/texts/take-names.js'

import { ReplaceProxyButton } from './replace-proxy-button.jsx'

/** The progress and the result of the export of `composition`. It cannot be dismissed while the export is busy. */
export function ExportSheet ({ composition }) {
  const { id, takes } = composition
  const isInVault = takes.some((take) => take.isInVault)
  const { exporter } = useControllers()
  const exportState = useSelector(selectExport)
  const isBusy = useSelector(selectIsExportBusy)
  const { status, takeId, fraction, file, problem, gaps, signature, isConfirmingDiscard } = exportState
  useKeepAwake(isBusy)
  // The vault unmounts its take when it locks, and no plaintext export may remain then.
  useEffect(() => () => { exporter[isInVault ? 'discardExport' : 'closeExport']() }, [exporter, isInVault])
  if (takeId !== id) return null

  const { durationUs, video } = selectJoinedPlan(takes)
  const isOutdated = status === 'finished' && signature !== computeJoinedSignature(takes)
  const facts = [
    `${video.width}×${video.height}`,
    formatDuration(durationUs / 1000),
    file && formatBytes(file.sizeBytes)
  ]

  return (
    <Sheet title={`Export ${getCompositionName(composition)}`} onClose={isBusy ? undefined : exporter.closeExport}>
      <AppText color='textSecondary'>{facts.filter(Boolean).join(' · ')}</AppText>
      {problem && <ExportProblem takes={takes} problem={problem} />}
      {gaps.length > 0 && status !== 'failed' && (
        <AlertBox
          tone='warning'
          title={`This video is made ${formatOmissions(gaps)}`}
          message={isOutdated ? undefined : `${formatGaps(gaps)}.`}
        />
      )}
      {isOutdated && <AppText color='warning'>The take has changed since this video was made.</AppText>}
      {status === 'rendering' && (
        <>
          <AppText variant='title'>{Math.round(fraction * 100)}%</AppText>
          <ProgressBar label='Export progress' fraction={fraction} />
          <AppText color='textSecondary'>Keep Tallycut on screen until it finishes.</AppText>
          <Button label='Cancel' onPress={() => exporter.cancelExport()} />
        </>
      )}
      {(status === 'failed' || isOutdated) && (
        <Button label='Export again' variant='primary' onPress={() => exporter.startExport(id)} />
      )}
      {file && <Destinations {...exportState} isInVault={isInVault} isBusy={isBusy} />}
      {isConfirmingDiscard && (
        <Dialog
          title='Discard this video?'
          message='It is not saved to your photo library or to Files. Unless you shared it, this is its only copy.'
          cancelLabel='Keep'
          confirmLabel='Discard'
          isDestructive
          onConfirm={() => exporter.discardExport()}
          onCancel={() => exporter.keepExport()}
        />
      )}
    </Sheet>
  )
}

function ExportProblem ({ takes, problem }) {
  if (problem.code !== 'editor/damaged-proxy') return <ProblemAlert problem={problem} />
  const take = takes.find((other) => findProxyClip(other, problem.params.path))
  const clip = take && findProxyClip(take, problem.params.path)
  if (!clip) return <ProblemAlert problem={{ ...problem, code: 'editor/proxy-removed' }} />
  return <ProblemAlert problem={problem}><ReplaceProxyButton takeId={take.id} clip={clip} /></ProblemAlert>
}

function Destinations ({ isInPhotoLibrary, isInFiles, isInVault, isBusy }) {
  const { exporter } = useControllers()
  const destinationText = [isInPhotoLibrary && 'your photo library', isInFiles && 'Files'].filter(Boolean).join(' and ')
  const unsavedText = isBusy ? 'Saving…' : 'The video is ready, but not saved yet'

  return (
    <>
      <AppText variant='heading' aria-live='polite'>
        {destinationText ? `Saved to ${destinationText}` : unsavedText}
      </AppText>
      {isInVault && <AppText color='textSecondary'>A vault take stays out of your photo library.</AppText>}
      {!isInPhotoLibrary && !isInVault && (
        <Button label='Save to photo library' disabled={isBusy} onPress={() => exporter.saveToPhotoLibrary()} />
      )}
      <ButtonRow>
        <Button label='Save to Files' icon={FolderDown} disabled={isBusy} onPress={() => exporter.saveToFiles()} />
        <Button label='Share' icon={Share} variant='primary' disabled={isBusy} onPress={() => exporter.shareExport()} />
      </ButtonRow>
    </>
  )
}
