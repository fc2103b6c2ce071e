// What `listCameras` reports on a high-end iPhone and on each kind of Android phone.

import { listAndroidModes } from './android-models.js'

const CONTROLS = {
  manualExposure: { minIso: 55, maxIso: 5280, minShutterUs: 15, maxShutterUs: 500_000 },
  supportsManualWhiteBalance: true,
  supportsManualFocus: true,
  supportsMeteringPoint: true
}
const NO_CONTROLS = { supportsManualWhiteBalance: false, supportsManualFocus: false, supportsMeteringPoint: true }
const IOS_CAMERA = { maxZoomRatio: 16, exposureBias: { min: -8, max: 8, step: 1 / 3 } }
const ANDROID_CAMERA = { maxZoomRatio: 20, exposureBias: { min: -2, max: 2, step: 1 / 6 } }
const ANY_CAMERA = { codecs: ['hvc1'], supportsLock: true, sensorRotationDegrees: 90 }
const MAIN_PHOTOS = { photoPixelCount: 8064 * 6048, rawPixelCount: 4032 * 3024 }
const FRONT_PHOTOS = { photoPixelCount: 4032 * 3024, rawPixelCount: 0 }
// What a video output lists while it is connected to a 4:2:2 format. No iPhone format suits ProRes 4444 (Apple's
// TN3104).
const X422_CODECS = ['hvc1', 'apco', 'apcs', 'apcn', 'apch']

/** A sensor with sRGB's primaries: XYZ to linear sRGB, and linear sRGB to XYZ under D50. */
export const SRGB_CALIBRATION = {
  illuminant: 21,
  colorMatrix: [3.2404542, -1.5371385, -0.4985314, -0.969266, 1.8760108, 0.041556, 0.0556434, -0.2040259, 1.0572252],
  forwardMatrix: [0.4360747, 0.3850649, 0.1430804, 0.2225045, 0.7168786, 0.0606169, 0.0139322, 0.0971045, 0.7141733]
}

const listIosModes = (height, maxFps, pixelFormat, colours) =>
  colours.map((colour) => ({ height, minFps: 1, maxFps, pixelFormat, colour }))

/** `hardware` is a value of ANDROID_MODELS. */
export const CAMERA_LIST_FACTORIES = {
  ios: () => [
    {
      id: 'front', kind: 'front', ...NO_CONTROLS, ...FRONT_PHOTOS, videoModes: listIosModes(1080, 60, '420v', ['SDR'])
    },
    {
      id: 'back',
      codecs: X422_CODECS,
      kind: 'wide',
      ...CONTROLS,
      ...MAIN_PHOTOS,
      videoModes: [
        ...listIosModes(1080, 60, 'x422', ['SDR', 'HLG', 'Log']),
        ...listIosModes(1080, 60, 'x420', ['HLG']),
        ...listIosModes(1080, 240, '420v', ['SDR']),
        ...listIosModes(2160, 30, 'x422', ['HLG', 'Log']),
        ...listIosModes(2160, 60, '420v', ['SDR'])
      ]
    }
  ].map((camera) => ({ ...ANY_CAMERA, ...IOS_CAMERA, ...camera })),
  android: (hardware) => [
    {
      id: '0',
      kind: 'wide',
      ...CONTROLS,
      ...MAIN_PHOTOS,
      zoomRatios: [0.6, 5],
      colorCalibrations: [SRGB_CALIBRATION],
      videoModes: listAndroidModes(hardware)
    },
    {
      id: '1',
      kind: 'front',
      ...NO_CONTROLS,
      ...FRONT_PHOTOS,
      videoModes: listAndroidModes(hardware, [[1080, 'SDR', [30]]])
    },
    { id: 'depth', kind: 'wide', ...NO_CONTROLS, photoPixelCount: 0, rawPixelCount: 0, videoModes: [] }
  ].map((camera) => (
    { ...ANY_CAMERA, ...ANDROID_CAMERA, ...camera, ...camera.kind === 'front' && { sensorRotationDegrees: 270 } }
  ))
}
