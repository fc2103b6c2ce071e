import { useSelector } from 'react-redux'

import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const UNSUPPORTED_PROBLEM = { code: 'voice/unsupported' }

/** Turns this device's voice commands on or off, and says why they do not work. */
export function VoiceToggle ({ title = 'Voice commands', description }) {
  const { voice } = useControllers()
  const { isEnabled, isSupported, problem } = useSelector(selectVoice)
  const shownProblem = isSupported ? problem : UNSUPPORTED_PROBLEM

  return (
    <>
      <ToggleRow
        title={title}
        description={description}
        value={isEnabled}
        disabled={!isSupported}
        onChange={(value) => voice.setEnabled(value)}
      />
      {shownProblem && <ProblemAlert problem={shownProblem} />}
    </>
  )
}
