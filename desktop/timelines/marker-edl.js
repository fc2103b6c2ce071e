// Writes a Sequence's markers as the EDL that DaVinci Resolve reads with "Timeline Markers from EDL".

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'

// A line break would end the note, and a bar would start another field.
const formatField = (text) => text.replace(/[\p{Cc}\s|]+/gu, ' ').trim()

/** @param {import('./sequence.js').Sequence} sequence */
export function formatMarkerEdl ({ name, fps, startTC, markers }) {
  // Resolve keeps one marker on a frame.
  const namesByFrame = new Map()
  for (const marker of markers) namesByFrame.set(marker.frame, [...namesByFrame.get(marker.frame) ?? [], marker.name])

  const events = Array.from(namesByFrame, ([frame, names], index) => {
    const range = [0, 1].map((offset) => formatTimecode({ frame: startTC + frame + offset, fps })).join(' ')
    return `${String(index + 1).padStart(3, '0')}  001      V     C        ${range} ${range}\n` +
      ` |C:ResolveColorBlue |M:${formatField(names.join(', '))} |D:1\n`
  })
  const header = `TITLE: ${formatField(name)}\nFCM: ${getFrameRate(fps).isDropFrame ? 'DROP' : 'NON-DROP'} FRAME\n`
  return [header, ...events].join('\n')
}
