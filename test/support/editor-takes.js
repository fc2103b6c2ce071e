// Ready takes for the Editor's tests and benchmarks. It runs in Node and in the browser.

import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { buildTake } from '#core/library/takes/take.js'

const formatTestUuid = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`

/** Each of `clips` needs only its `slot`; by default it covers the whole take. Other `fields` go into the take. */
export function buildReadyTake ({
  number = 1,
  fps = 25,
  frameCount = 250,
  clips = [{ slot: 1 }, { slot: 2 }, { slot: 3 }],
  ...fields
} = {}) {
  const id = formatTestUuid(number)
  const durationMs = convertFrameToUs(frameCount, fps) / 1000
  const slots = [...new Set(clips.map(({ slot }) => slot))]

  return buildTake({
    id,
    sessionId: id,
    number,
    createdAt: '2027-01-08T14:02:31.000Z',
    hostRole: 'lead',
    fps,
    startTC: 0,
    isStopped: true,
    durationMs,
    frameCount,
    initialSlot: 1,
    cameras: slots
      .map((slot) => ({ slot, deviceId: formatTestUuid(slot), name: `Phone ${slot}`, isClipListFinal: true })),
    clips: clips.map((clip, index) => ({
      id: formatTestUuid(index),
      deviceId: formatTestUuid(clip.slot),
      fullFilePath: `recordings/${index}.mp4`,
      proxyPath: `takes/${id}/${index}.mp4`,
      proxyBytesReceived: 1,
      proxyBytesTotal: 1,
      offsetMs: 0,
      skewPpm: 0,
      durationMs,
      width: 1920,
      height: 1080,
      hasExternalMic: false,
      ...clip
    })),
    ...fields
  })
}

/** Returns the index in `clips` of the clip whose file `buildReadyTake` put at `path`. */
export const getClipIndex = (path) => parseInt(path.split('/').at(-1))
