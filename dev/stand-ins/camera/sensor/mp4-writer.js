// Encodes one fragmented MP4 with H.264 and Opus. Times are microseconds since the recording's first frame.

import {
  AppendOnlyStreamTarget, AudioSample, AudioSampleSource, Output, Quality, VideoSample, VideoSampleSource
} from 'mediabunny'

import { buildBox } from '#core/foundation/mp4/box-writer.js'
import { LEVELS_BOX_TYPE } from '#core/foundation/mp4/levels-box.js'
import { convertFrameToUs, convertUsToFrame, getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'
import { createLevelMeter } from '#dev/stand-ins/transcoder/level-meter.js'
import { createFragmentedFormat, VIDEO_ENCODING } from '#dev/stand-ins/transcoder/media-io.js'

async function addSample (source, sample) {
  try {
    await source.add(sample)
  } finally {
    sample.close()
  }
}

export async function openMp4Writer ({ fps, appendBytes }) {
  const frameRate = getExactFps(fps)
  const target = new AppendOnlyStreamTarget(new WritableStream({ write: (bytes) => appendBytes(bytes) }))
  const output = new Output({ format: createFragmentedFormat(), target })
  const videoSource = new VideoSampleSource(VIDEO_ENCODING)
  const audioSource = new AudioSampleSource({ codec: 'opus', quality: new Quality({ bitrate: 64_000 }) })
  const levelMeter = createLevelMeter()
  output.addVideoTrack(videoSource, { frameRate })
  output.addAudioTrack(audioSource)
  await output.start()

  return {
    /** Converts the frame rate: adds `canvas` once for each frame of this file that starts in [`startUs`, `endUs`). */
    async addVideoFrame (canvas, startUs, endUs) {
      for (let frame = convertUsToFrame(startUs - 1, fps) + 1; convertFrameToUs(frame, fps) < endUs; frame++) {
        await addSample(videoSource, new VideoSample(canvas, { timestamp: frame / frameRate, duration: 1 / frameRate }))
      }
    },
    addAudio (data, startUs) {
      levelMeter.addSamples(data)
      return addSample(audioSource, new AudioSample({
        data, format: 'f32', numberOfChannels: 1, sampleRate: SCENE_SAMPLE_RATE_HZ, timestamp: startUs / 1e6
      }))
    },
    // The levels are one box at the end, because boxes between the fragments would shift the offsets in the `mfra`.
    async finalize () {
      await output.finalize()
      levelMeter.finishBlock()
      await appendBytes(buildBox(LEVELS_BOX_TYPE, levelMeter.takeBytes()))
    },
    cancel: () => output.cancel()
  }
}
