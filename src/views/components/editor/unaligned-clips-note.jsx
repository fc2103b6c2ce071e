import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { formatFrameDuration } from '#views/texts/format.js'

import { EditorNote } from './editor-note.jsx'

/** Returns the clip's camera and its range in the edit, or nothing if the edit has removed that range. */
function describeClip (clip, { spans, fps }) {
  const clipSpans = spans.filter(({ placements }) => placements.some((placement) => placement.clip === clip))
  if (clipSpans.length === 0) return []
  const [startText, endText] =
    [clipSpans[0].outputStartFrame, clipSpans.at(-1).outputEndFrame].map((frame) => formatFrameDuration(frame, fps))
  return `camera ${clip.slot}, ${startText}–${endText}`
}

export function UnalignedClipsNote ({ takes, timeline }) {
  const clipTexts = takes.flatMap(selectPlayableClips)
    .filter(({ isAligned, isMoved }) => isAligned === false && !isMoved)
    .flatMap((clip) => describeClip(clip, timeline))
  if (clipTexts.length === 0) return null

  const text = `May be out of sync: ${clipTexts.join('; ')}. Check it with Sync.`
  return <EditorNote icon={TriangleAlert} iconColor='warning' text={text} />
}
