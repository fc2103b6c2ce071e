// The transcoder's `decodeAudio` for the stand-in cameras' Opus. The packets of a range are decoded as one small file,
// because WebCodecs spends several times longer on passing a packet between threads than on decoding it.

import { BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Mp4OutputFormat, Output } from 'mediabunny'

import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

import { openMediaInput } from './media-io.js'

// The audio that is decoded and discarded before a range, because an Opus decoder's state takes that long to converge.
const PREROLL_SECONDS = 0.2
// The byte offset of the pre-skip field in the identification header of an Opus stream.
const PRE_SKIP_OFFSET = 10

/** The samples that a decoder discards from its first packet. */
const readPreSkipSampleCount = ({ description }) =>
  new DataView(new Uint8Array(description).buffer).getUint16(PRE_SKIP_OFFSET, true)

async function decodePackets (track, startSeconds, endSeconds) {
  const sink = new EncodedPacketSink(track)
  const firstPacket = await sink.getPacket(startSeconds) ?? await sink.getFirstPacket()
  const source = new EncodedAudioPacketSource(await track.getCodec())
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  output.addAudioTrack(source)
  await output.start()

  const decoderConfig = await track.getDecoderConfig()
  for await (const packet of sink.packets(firstPacket)) {
    await source.add(packet.clone({ timestamp: packet.timestamp - firstPacket.timestamp }), { decoderConfig })
    if (packet.timestamp >= endSeconds) break
  }
  await output.finalize()
  const buffer = await new OfflineAudioContext(1, 1, OUTPUT_SAMPLE_RATE_HZ).decodeAudioData(output.target.buffer)
  const firstSample = Math.round(firstPacket.timestamp * OUTPUT_SAMPLE_RATE_HZ) + readPreSkipSampleCount(decoderConfig)
  return { buffer, firstSample }
}

export async function readAudioSamples (input, { path, startSample, sampleCount }) {
  const channels = Array.from({ length: OUTPUT_CHANNEL_COUNT }, () => new Float32Array(sampleCount))
  try {
    const track = await input.getPrimaryAudioTrack()
    const startSeconds = startSample / OUTPUT_SAMPLE_RATE_HZ
    if (!track || await track.computeDuration() <= startSeconds) return channels
    const endSeconds = startSeconds + sampleCount / OUTPUT_SAMPLE_RATE_HZ
    const { buffer, firstSample } = await decodePackets(track, startSeconds - PREROLL_SECONDS, endSeconds)
    channels.forEach((samples, channelIndex) => buffer.copyFromChannel(
      samples.subarray(Math.max(0, firstSample - startSample)),
      Math.min(channelIndex, buffer.numberOfChannels - 1),
      Math.max(0, startSample - firstSample)
    ))
    return channels
  } catch (error) {
    throw createDamagedSourceError(path, error)
  }
}

export async function decodeAudio ({ mediaStore, ...range }) {
  const input = openMediaInput({ mediaStore, path: range.path })
  return readAudioSamples(input, range).finally(() => input.dispose())
}
