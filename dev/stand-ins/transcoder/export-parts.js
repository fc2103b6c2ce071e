// Encodes a render plan's video as consecutive parts in parallel, because one software encoder uses about one core.

import { Mp4OutputFormat, NullTarget, Output, Quality, VideoSampleSource } from 'mediabunny'

import { renderVideoSamples } from './export-frames.js'

const PART_COUNT = 2
// The minimum length of a part. In a shorter one, starting the encoder and the decoders costs more time than it saves.
const MIN_PART_FRAME_COUNT = 60

/** Returns the encoder for the video part of a plan. Its size is that of its first frame, and it scales the others. */
const createVideoEncoder = ({ bitsPerSecond, keyFrameIntervalSeconds }, onEncodedPacket) => new VideoSampleSource({
  codec: 'avc',
  quality: new Quality({ bitrate: bitsPerSecond }),
  keyFrameInterval: keyFrameIntervalSeconds,
  sizeChangeBehavior: 'passThrough',
  onEncodedPacket
})

/** Returns one video plan for each part, with the items cut to its frames. */
export function splitVideoPlan (video) {
  const partFrameCount = Math.max(MIN_PART_FRAME_COUNT, Math.ceil(video.frameCount / PART_COUNT))

  return Array.from({ length: Math.ceil(video.frameCount / partFrameCount) }, (_, partIndex) => ({
    ...video,
    items: video.items.flatMap((item) => {
      const outputStartFrame = Math.max(item.outputStartFrame, partIndex * partFrameCount)
      const endFrame = Math.min(item.outputStartFrame + item.frameCount, (partIndex + 1) * partFrameCount)
      const sourceStartFrame = item.sourceStartFrame + outputStartFrame - item.outputStartFrame
      const frameCount = endFrame - outputStartFrame
      return frameCount > 0 ? { ...item, outputStartFrame, sourceStartFrame, frameCount } : []
    })
  }))
}

/** Resolves to the part's `{ packet, metadata }` list, which starts with a key frame. `onFrame` may throw to abort. */
export async function encodeVideoPart ({ inputs, video, frameSeconds, onFrame }) {
  const packets = []
  const encoder = createVideoEncoder(video, (packet, metadata) => packets.push({ packet, metadata }))
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new NullTarget() })
  output.addVideoTrack(encoder, { frameRate: 1 / frameSeconds })
  await output.start()
  try {
    for await (const sample of renderVideoSamples({ inputs, video, frameSeconds })) {
      const isKeyFrame = video.keyFrameIndexes?.includes(Math.round(sample.timestamp / frameSeconds))
      await encoder.add(sample, isKeyFrame ? { keyFrame: true } : {}).finally(() => sample.close())
      onFrame()
    }
  } catch (error) {
    await output.cancel()
    throw error
  }
  await output.finalize()
  return packets
}
