// What the Editor says about the delay of a Bluetooth microphone.

import Bluetooth from 'lucide-react-native/icons/bluetooth'
import X from 'lucide-react-native/icons/x'

import { listUnmeasuredClips } from '#core/editing/audio-alignment/reference-clips.js'
import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { EditorNote } from './editor-note.jsx'

const formatDelay = ({ measuredAudioDelay }) => `${Math.round(measuredAudioDelay.delayMs)}\u00a0ms`

/** Reports one correction at a time, until the user keeps or undoes it. */
export function AudioDelayNote ({ take }) {
  const { audioAlignment } = useControllers()
  const clip = selectPlayableClips(take)
    .find(({ audioDelayMs, measuredAudioDelay }) => audioDelayMs && !measuredAudioDelay.isReviewed)
  if (!clip) return null
  const reviewCorrection = (isApplied) => audioAlignment.reviewCorrection(take.id, clip, { isApplied })

  return (
    <EditorNote icon={Bluetooth} text={`Fixed camera ${clip.slot}’s Bluetooth delay of ${formatDelay(clip)}.`}>
      <Button label='Undo fix' isCompact onPress={() => reviewCorrection(false)} />
      <Button label='Keep fix' icon={X} variant='plain' isIconOnly onPress={() => reviewCorrection(true)} />
    </EditorNote>
  )
}

function describeUncorrectedClip (take, clip) {
  if (clip.measuredAudioDelay?.delayMs === 0) return 'Its sound is on time.'
  if (listUnmeasuredClips(take).some(({ id }) => id === clip.id)) return 'Its delay has not been measured yet.'
  return 'Its sound may be late. It could not be matched with a wired or built-in microphone.'
}

export function AudioDelayRow ({ take, clip }) {
  const { audioAlignment } = useControllers()
  if (!clip.measuredAudioDelay?.delayMs) {
    return <ListRow title={`Camera ${clip.slot} used Bluetooth`} description={describeUncorrectedClip(take, clip)} />
  }

  return (
    <ToggleRow
      title={`Fix camera ${clip.slot}’s Bluetooth delay`}
      description={`Plays its sound ${formatDelay(clip)} earlier. Its picture stays where it is.`}
      value={clip.audioDelayMs > 0}
      onChange={(isApplied) => audioAlignment.reviewCorrection(take.id, clip, { isApplied })}
    />
  )
}
