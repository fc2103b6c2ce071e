// Interprets an xmeml sequence, sharing no code with its writer. It throws for a range outside its file, for
// overlapping clips on one track, and for a file that is referred to before it is defined.

import assert from 'node:assert/strict'

import { findAll, parseXml, readNumber, readText } from './xml-elements.js'

const isEnabled = (element) => readText(element, 'enabled') === 'TRUE'
const readFps = (element) =>
  readNumber(element, 'rate/timebase') / (readText(element, 'rate/ntsc') === 'TRUE' ? 1.001 : 1)

function readTrack (track, filesById) {
  let previousEnd = 0
  return findAll(track, 'clipitem').map((item) => {
    const [start, end, sourceStart, sourceEnd] = ['start', 'end', 'in', 'out'].map((name) => readNumber(item, name))
    const [fileElement] = findAll(item, 'file')
    if (fileElement.hasChildNodes()) filesById.set(fileElement.getAttribute('id'), fileElement)
    const file = filesById.get(fileElement.getAttribute('id'))

    assert.ok([start, end, sourceStart].every(Number.isInteger) && start >= previousEnd && end > start)
    assert.equal(sourceEnd - sourceStart, end - start)
    const fileEndFrame = sourceEnd * readFps(file) / readFps(item)
    assert.ok(sourceStart >= 0 && fileEndFrame <= readNumber(file, 'duration') + 1e-6, 'a clip leaves its file')
    previousEnd = end
    return {
      url: readText(file, 'pathurl'),
      startFrame: start,
      frameCount: end - start,
      sourceStartFrame: sourceStart,
      gain:
        readText(item, 'filter/effect/effectid') === 'audiolevels'
          ? readNumber(item, 'filter/effect/parameter/value')
          : 1,
      isEnabled: isEnabled(track) && isEnabled(item)
    }
  })
}

/** @returns {import('./timeline-assertions.js').PlayedTimeline & { videoTracks: object[][] }} */
export function readXmeml (text) {
  const [sequence] = findAll(parseXml(text), 'sequence')
  const filesById = new Map()
  const [videoTracks, audioTracks] = ['video', 'audio'].map((kind) =>
    findAll(sequence, `media/${kind}/track`).map((track) => readTrack(track, filesById)))

  return {
    startTC: readNumber(sequence, 'timecode/frame'),
    videoTracks,
    videoItems: videoTracks.flat().filter((item) => item.isEnabled),
    audioItems: audioTracks.flat().filter((item) => item.isEnabled),
    mutedItems: audioTracks.flat().filter((item) => !item.isEnabled),
    markers: findAll(sequence, 'marker').map((marker) => ({
      frame: readNumber(marker, 'in'),
      name: readText(marker, 'name')
    }))
  }
}
