// The frames of a render plan, in output order. Each source has one decoder for the whole export.

import { VideoSample, VideoSampleSink } from 'mediabunny'

import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

/**
 * Yields one sample for each frame, which the caller closes. The first has the output's size. A later one that fills
 * the output keeps its source's size, because the encoder scales it much faster than a canvas does.
 */
export async function * renderVideoSamples ({ inputs, video: { width, height, items }, frameSeconds }) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false })
  const readers = new Map([...Map.groupBy(items, ({ path }) => path)].map(([path, pathItems]) =>
    [path, readVideoSamples({ input: inputs.get(path), path, items: pathItems, frameSeconds })]))
  // Each reader stays one frame ahead, so its seek to the next item overlaps the encoding of the current one.
  const nextResults = new Map()
  const readAhead = (path) => nextResults.set(path, readers.get(path).next().catch((error) => ({ error })))
  for (const path of readers.keys()) readAhead(path)

  try {
    for (const { path, outputStartFrame, frameCount, rectangle } of items) {
      const hasMargins = rectangle.width < width || rectangle.height < height
      for (let frame = outputStartFrame; frame < outputStartFrame + frameCount; frame++) {
        const { value: source, error } = await nextResults.get(path)
        if (error) throw error
        readAhead(path)
        const isFirst = frame === items[0].outputStartFrame
        const needsCanvas = hasMargins || source.rotation !== 0 || (isFirst && source.codedWidth !== width)
        const sample = needsCanvas ? drawSample(context, source, rectangle) : source
        sample.setTimestamp(frame * frameSeconds)
        sample.setDuration(frameSeconds)
        yield sample
      }
    }
  } finally {
    for (const { value } of await Promise.all(nextResults.values())) value?.close()
    await Promise.all([...readers.values()].map((reader) => reader.return()))
  }
}

function drawSample (context, source, { x, y, width, height }) {
  context.fillRect(0, 0, context.canvas.width, context.canvas.height)
  source.draw(context, x, y, width, height)
  source.close()
  return new VideoSample(context.canvas, { timestamp: 0 })
}

async function * readVideoSamples ({ input, path, items, frameSeconds }) {
  const timestamps = items.flatMap(({ sourceStartFrame, frameCount }) =>
    Array.from({ length: frameCount }, (_, index) => (sourceStartFrame + index + 0.5) * frameSeconds))
  try {
    const track = await input.getPrimaryVideoTrack()
    if (await track.computeDuration() < timestamps.at(-1) - frameSeconds) throw new Error('the video track ends early')
    for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(timestamps)) {
      if (!sample) throw new Error('a video frame is missing')
      yield sample
    }
  } catch (error) {
    throw createDamagedSourceError(path, error)
  }
}
