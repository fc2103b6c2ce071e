import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { MIN_SHOT_DURATIONS_MS, selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatSeconds } from '#views/texts/format.js'

/** Its options start as those of the live Auto. Closing it cancels the work. */
export function AutoCutDialog ({ composition, take, playback, anchorFrame, onClose }) {
  const { editor } = useControllers()
  const settings = useSelector(selectSwitcherSettings)
  const slots = [...new Set(selectPlayableClips(take).map(({ slot }) => slot))]
  const wideSlots = slots.length > 2 ? slots : []
  const [wideSlot, setWideSlot] = useState(wideSlots.includes(settings.wideSlot) ? settings.wideSlot : null)
  const [minShotMs, setMinShotMs] = useState(settings.minShotMs)
  const [percent, setPercent] = useState(null)
  const abortControllerRef = useRef(null)
  const isRunning = percent !== null
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  async function startAutoCut () {
    const { signal } = abortControllerRef.current = new AbortController()
    const { frame } = playback.getState()
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100))
    setPercent(0)
    await editor.autoCut(composition.id, { frame, anchorFrame, wideSlot, minShotMs, signal, onProgress })
    if (!signal.aborted) onClose()
  }

  return (
    <Dialog
      title={anchorFrame === null ? `Auto cut take ${take.number}` : 'Auto cut the range'}
      message='Shows the camera nearest whoever is speaking, in place of the switches there now. You can undo it.'
      confirmLabel='Cut by speaker'
      onConfirm={isRunning ? undefined : startAutoCut}
      onCancel={onClose}
    >
      {wideSlots.length > 0 && (
        <OptionSection
          title='Wide camera, for crosstalk'
          values={[null, ...wideSlots]}
          formatValue={(slot) => String(slot ?? 'None')}
          value={wideSlot}
          disabled={isRunning}
          onChange={setWideSlot}
        />
      )}
      <OptionSection
        title='Shortest shot'
        values={MIN_SHOT_DURATIONS_MS}
        formatValue={formatSeconds}
        value={minShotMs}
        disabled={isRunning}
        onChange={setMinShotMs}
      />
      {isRunning && <ProgressBar label='Finding the speakers' fraction={percent / 100} />}
    </Dialog>
  )
}
