// Kinds of Android phone, and the video modes that VideoModes.kt derives for them. The figures are typical ones, and
// belong to no real phone.

import { areStreamsSupported } from './camerax-streams.js'

/**
 * `sensorModes` are the back camera's `[height, colour, rates]`. `encoderFps` has the encoder's performance points: its
 * highest rate at each height.
 */
export const ANDROID_MODELS = {
  flagship: {
    hardwareLevel: 'LEVEL_3',
    screenHeight: 1440,
    recordHeight: 2160,
    encoderFps: { 1080: 240, 2160: 60 },
    sensorModes: [
      [1080, 'SDR', [15, 24, 30, 60, 120]], [1080, 'HLG', [30]], [2160, 'SDR', [24, 30]], [2160, 'HLG', [30]]
    ]
  },
  midRange: {
    hardwareLevel: 'FULL',
    screenHeight: 1080,
    recordHeight: 2160,
    encoderFps: { 1080: 60, 2160: 30 },
    sensorModes: [[1080, 'SDR', [30, 60]], [2160, 'SDR', [30]]]
  },
  budget: {
    hardwareLevel: 'LIMITED',
    screenHeight: 720,
    recordHeight: 1080,
    encoderFps: { 1080: 30 },
    sensorModes: [[1080, 'SDR', [30]]]
  },
  legacy: {
    hardwareLevel: 'LEGACY',
    screenHeight: 720,
    recordHeight: 1080,
    encoderFps: { 1080: 30 },
    sensorModes: [[1080, 'SDR', [30]]]
  }
}

export function listAndroidModes (hardware, sensorModes = hardware.sensorModes) {
  return sensorModes
    .flatMap(([height, colour, rates]) => rates.map((fps) => ({ height, minFps: fps, maxFps: fps, colour })))
    .filter((mode) => mode.maxFps <= hardware.encoderFps[mode.height] && areStreamsSupported(hardware, mode, ['video']))
    .map((mode) => ({
      ...mode,
      hasPreviewStream: areStreamsSupported(hardware, mode, ['video', 'preview']),
      // The reference of `getSupportedPerformancePoints`: concurrent codecs need the largest size at the sum of the
      // rates.
      hasProxyCapacity: 2 * mode.maxFps <= hardware.encoderFps[mode.height]
    }))
}
