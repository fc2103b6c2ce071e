// Compares a timeline that was read back with the render plan that the Editor plays and exports.

import assert from 'node:assert/strict'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { getSamplesPerFrame } from '#core/editing/render-plan/audio-plan.js'

import { readFcpxml } from './fcpxml-reader.js'
import { readXmeml } from './xmeml-reader.js'

/**
 * @typedef {{ url: string, startFrame: number, frameCount: number, sourceStartFrame: number, gain: number }} PlayedItem
 * @typedef {{ startTC: number, videoItems: PlayedItem[], audioItems: PlayedItem[], mutedItems: PlayedItem[],
 *   markers: { frame: number, name: string }[] }} PlayedTimeline
 */

export const TIMELINE_READERS = { 'Final-Cut': readFcpxml, Premiere: readXmeml, Resolve: readXmeml }

/** `texts` has the text of each timeline, by the labels of `TIMELINE_READERS`. */
export const readTimelines = (texts) =>
  Object.entries(TIMELINE_READERS).map(([label, readTimeline]) => readTimeline(texts[label]))

/** Returns `[path, startFrame, frameCount, sourceStartFrame]` for each unbroken run. */
function listRuns (items) {
  const runs = []
  for (const { path, startFrame, frameCount, sourceStartFrame } of items) {
    const run = runs.at(-1)
    if (run?.[0] === path && run[1] + run[2] === startFrame && run[3] + run[2] === sourceStartFrame) {
      run[2] += frameCount
    } else {
      runs.push([path, startFrame, frameCount, sourceStartFrame])
    }
  }
  return runs
}

/** `findClip(url)` returns the take's clip for a file in the timeline. */
export function assertSameVideo (played, take, findClip) {
  const expectedItems = selectRenderPlan(take).video.items.map((item) => ({
    ...item,
    startFrame: item.outputStartFrame
  }))
  const items = played.videoItems.map((item) => ({ ...item, path: findClip(item.url).proxyPath }))
  assert.deepEqual(listRuns(items), listRuns(expectedItems))
}

/** At both ends of every item: the same microphones, at the same gains, within half a frame of the Editor's samples. */
export function assertSameAudio (played, take, findClip, audio = selectRenderPlan(take).audio) {
  const { video } = selectRenderPlan(take)
  const samplesPerFrame = getSamplesPerFrame(video.frameRate)
  // The Editor itself lets an audio item drift by 2 ms.
  const toleranceSamples = samplesPerFrame / 2 + 0.0021 * audio.sampleRate
  const frames = [...played.audioItems, ...played.videoItems].flatMap((item) => [
    item.startFrame,
    item.startFrame + item.frameCount - 1
  ])

  for (const frame of new Set(frames)) {
    const sample = (frame + 0.5) * samplesPerFrame
    const expectedItems = audio.tracks
      .flat()
      .filter((item) => sample >= item.outputStartSample && sample < item.outputStartSample + item.sampleCount)
    const items = played.audioItems.filter(
      ({ startFrame, frameCount }) => frame >= startFrame && frame < startFrame + frameCount
    )
    assert.equal(items.length, expectedItems.length, `number of microphones at frame ${frame}`)

    for (const { url, gain, startFrame, sourceStartFrame } of items) {
      const expected = expectedItems.find(({ path }) => path === findClip(url).proxyPath)
      const errorSamples =
        (sourceStartFrame - startFrame) * samplesPerFrame - expected.sourceStartSample + expected.outputStartSample
      assert.ok(Math.abs(gain - expected.gain) < 0.001, `gain ${gain} at frame ${frame} is not ${expected.gain}`)
      assert.ok(Math.abs(errorSamples) <= toleranceSamples, `sound at frame ${frame} is ${errorSamples} samples off`)
    }
  }
}
