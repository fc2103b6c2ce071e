// Interprets an FCPXML project, sharing no code with its writer. It throws for a time that is not a whole frame
// and for a range outside its file.

import assert from 'node:assert/strict'

import { findAll, listChildren, parseXml } from './xml-elements.js'

function readRational (element, name) {
  const [, numerator, denominator = 1] = /^(\d+)(?:\/(\d+))?s$/.exec(element.getAttribute(name) ?? '0s')
  return [BigInt(numerator), BigInt(denominator)]
}

function readFrames (element, name, format) {
  const [numerator, denominator] = readRational(element, name)
  const [frameNumerator, frameDenominator] = readRational(format, 'frameDuration')
  const [dividend, divisor] = [numerator * frameDenominator, denominator * frameNumerator]
  assert.equal(dividend % divisor, 0n, `${name} of ${element.tagName} is not a whole frame`)
  return Number(dividend / divisor)
}

const readFps = (format) =>
  readRational(format, 'frameDuration')
    .map(Number)
    .reduce((duration, scale) => scale / duration)

export function parseFcpxml (text) {
  const root = parseXml(text)
  const resources = new Map(
    listChildren(findAll(root, 'resources')[0]).map((element) => [element.getAttribute('id'), element])
  )
  const resolveReference = (element, name) => resources.get(element.getAttribute(name))
  const [sequence] = findAll(root, 'library/event/project/sequence')
  const format = resolveReference(sequence, 'format')
  const angles = findAll(root, 'resources/media/multicam/mc-angle')

  const multicamClips = findAll(sequence, 'spine/mc-clip').map((element) => ({
    element,
    offset: readFrames(element, 'offset', format),
    start: readFrames(element, 'start', format),
    duration: readFrames(element, 'duration', format),
    sources: findAll(element, 'mc-source').map((source) => ({
      angle: findAll(resolveReference(element, 'ref'), 'multicam/mc-angle')
        .find((angle) => angle.getAttribute('angleID') === source.getAttribute('angleID')),
      mode: source.getAttribute('srcEnable'),
      gain: 10 ** (parseFloat(findAll(source, 'audio-role-source/adjust-volume')[0]?.getAttribute('amount') ?? 0) / 20)
    }))
  }))
  return { resolveReference, format, angles, multicamClips, startTC: readFrames(sequence, 'tcStart', format) }
}

function readAngleItems ({ resolveReference, format }, angle) {
  let endFrame = 0
  return listChildren(angle).flatMap((element) => {
    const [startFrame, frameCount] = ['offset', 'duration'].map((name) => readFrames(element, name, format))
    assert.equal(startFrame, endFrame, 'an angle has an overlap or an undeclared gap')
    endFrame += frameCount
    if (element.tagName === 'gap') return []

    const asset = resolveReference(element, 'ref')
    const assetFormat = resolveReference(asset, 'format')
    const rateRatio = readFps(assetFormat) / readFps(format)
    const fileFrame = readFrames(element, 'start', assetFormat) - readFrames(asset, 'start', assetFormat)
    const fileEndFrame = fileFrame + frameCount * rateRatio
    assert.ok(
      fileFrame >= 0 && fileEndFrame <= readFrames(asset, 'duration', assetFormat) + 1e-6,
      'a clip leaves its file'
    )
    const url = findAll(asset, 'media-rep')[0].getAttribute('src')
    return { url, startFrame, frameCount, sourceStartFrame: fileFrame / rateRatio }
  })
}

/** @returns {import('./timeline-assertions.js').PlayedTimeline} */
export function readFcpxml (text) {
  const project = parseFcpxml(text)
  const { multicamClips, startTC, format } = project
  const itemsByAngle = new Map(project.angles.map((angle) => [angle, readAngleItems(project, angle)]))

  const listItems = (modes) =>
    multicamClips.flatMap(({ offset, start, duration, sources }) =>
      sources
        .filter(({ mode }) => modes.includes(mode))
        .flatMap(({ angle, gain }) =>
          itemsByAngle.get(angle).flatMap((item) => {
            const firstFrame = Math.max(start, item.startFrame)
            const frameCount = Math.min(start + duration, item.startFrame + item.frameCount) - firstFrame
            const sourceStartFrame = item.sourceStartFrame + firstFrame - item.startFrame
            return frameCount > 0
              ? { ...item, gain, frameCount, sourceStartFrame, startFrame: offset - startTC + firstFrame - start }
              : []
          })
        )
    )

  return {
    startTC,
    videoItems: listItems(['all', 'video']),
    audioItems: listItems(['all', 'audio']),
    mutedItems: listItems(['none', 'video']),
    markers: multicamClips.flatMap(({ element, offset, start }) => findAll(element, 'marker').map((marker) =>
      ({ frame: offset - startTC + readFrames(marker, 'start', format) - start, name: marker.getAttribute('value') })))
  }
}
