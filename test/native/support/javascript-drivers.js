// Applies the vectors' calls to the JavaScript that the app, the simulator and the fakes use.

import { OfflineAudioContext } from 'node-web-audio-api'

import { decodeAudioWindow, scheduleAudioWindow } from '#core/editing/playback/audio-window.js'
import { connectLimiter } from '#core/editing/playback/limiter.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { createLevelMeter } from '#dev/stand-ins/transcoder/level-meter.js'
import { createWatchModel } from '#dev/stand-ins/watch/watch-model.js'
import { splitChannels } from '#test/fakes/media/media-analysis.js'
import { createRecordingTimeline } from '#test/fakes/native-logic/recording-timeline.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const FULL_SCALE = 32767

function createRecordingDriver (setup) {
  const timeline = createRecordingTimeline(setup)
  return {
    acceptsFrame: ({ capturedAtUs }) => timeline.acceptsFrame(capturedAtUs),
    addFrames: ({ timesUs }) => timesUs.forEach((timeUs) => timeline.addFrame(timeUs)),
    requestStop: ({ atUs }) => timeline.requestStop(atUs),
    getFirstFrameUs: timeline.getFirstFrameUs,
    takeDropReport: timeline.takeDropReport,
    takeProgressReport: timeline.takeProgressReport,
    finish: timeline.finish
  }
}

function createLevelMeterDriver () {
  const meter = createLevelMeter()
  return {
    addSamples ({ samples, repeatCount }) {
      const channels = splitChannels(samples.map((sample) => sample / 32768))
      for (let index = 0; index < repeatCount; index++) meter.addSamples(...channels)
    },
    finishBlock: meter.finishBlock,
    takeBytes: () => [...meter.takeBytes()]
  }
}

const createMixerDriver = ({ plan, sources }) => ({
  async mixSamples ({ startSample, endSample }) {
    const decodeAudio = (range) => [0, 1].map((channel) =>
      Float32Array.from({ length: range.sampleCount }, (_, index) =>
        sources[range.path].audio[2 * (range.startSample + index) + channel] / FULL_SCALE))
    const chunks = await decodeAudioWindow({ decodeAudio, audioPlan: plan, startSample, endSample })
    const context = new OfflineAudioContext(2, endSample - startSample, OUTPUT_SAMPLE_RATE_HZ)
    const { inputNode } = connectLimiter(context, plan)
    scheduleAudioWindow({ context, destination: inputNode, chunks, originSample: -startSample })
    const buffer = await context.startRendering()
    const [left, right] = [0, 1].map((channel) => [...buffer.getChannelData(channel)])
    return { audio: left.flatMap((sample, index) => [sample * FULL_SCALE, right[index] * FULL_SCALE]) }
  }
})

const createFrameRateDriver = ({ fps }) => ({
  convertUsToFrame: ({ elapsedUs }) => convertUsToFrame(elapsedUs, fps),
  convertFrameToUs: ({ frameIndex }) => convertFrameToUs(frameIndex, fps)
})

function createWatchDriver () {
  const time = createVirtualTime()
  const requests = []
  const model = createWatchModel({
    clock: time.createClock(),
    createId: () => 'marker-id',
    sendMessage: ({ json }) => new Promise((resolve, reject) => requests.push({ json, resolve, reject }))
  })
  return {
    advanceClock: ({ durationMs }) => time.advanceClock(durationMs),
    requestStatus () { model.startPolling()() },
    sendCommand ({ action }) {
      const requestIndex = requests.length
      model.sendCommand(action)
      return JSON.parse(requests[requestIndex]?.json ?? null)
    },
    async answerRequest ({ requestIndex, reply }) {
      if (reply) requests[requestIndex].resolve({ json: JSON.stringify(reply) })
      else requests[requestIndex].reject(new Error('the phone is unreachable'))
      await time.advanceClock(0)
    },
    getScreen: model.getScreen
  }
}

const DRIVER_FACTORIES = {
  RecordingTimeline: createRecordingDriver,
  AudioMixer: createMixerDriver,
  LevelMeter: createLevelMeterDriver,
  FrameRate: createFrameRateDriver,
  WatchState: createWatchDriver
}

export async function runJavaScriptCalls ([setup, ...calls]) {
  const driver = DRIVER_FACTORIES[setup.subject](setup)
  const results = [null]
  for (const { call, ...args } of calls) results.push(await driver[call](args))
  return results
}
