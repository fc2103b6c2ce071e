import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { PAUSE_TEXTS } from '#views/texts/export-texts.js'
import { formatPercent, formatTimeLeft, joinDetails } from '#views/texts/format.js'

export function ExportProgress ({ fraction, secondsLeft, pauseReason, isInVault }) {
  const { exporter } = useControllers()
  const runningText = isInVault
    ? 'If you leave Tallycut, the vault locks, and the export may wait until you unlock it.'
    : 'If you leave Tallycut or take a call, the export carries on from where it was.'

  return (
    <>
      <AppText variant='title'>
        {joinDetails(formatPercent(fraction), pauseReason ? 'Paused' : formatTimeLeft(secondsLeft))}
      </AppText>
      <ProgressBar label='Export progress' fraction={fraction} />
      <AppText color='textSecondary' aria-live='polite'>{PAUSE_TEXTS[pauseReason] ?? runningText}</AppText>
      <Button label='Cancel' ignoresSecondTap onPress={() => exporter.cancelExport()} />
    </>
  )
}
