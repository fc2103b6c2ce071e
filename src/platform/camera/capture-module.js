/**
 * What vision-camera lacks: the recorder, the microphone, exact formats, manual controls and the photo crop.
 * Instants are local time, and `path` is a `mediaStore` path.
 *
 * `recordVideo` emits `captureFirstFrame` ({ firstFrameUs, width, height }), and settles once its files are closed:
 * with { durationUs, droppedFrameCount, isProxyComplete } after `scheduleStop`, with null if no frame was written, or
 * with the fault. When the total of frames missing from the file rises, it emits `captureFramesDropped`
 * ({ droppedFrameCount, reason }): at most once a second, and once more before it settles. While frames reach the
 * file, it emits `captureProgress` ({ lastFrameUs }) about five times a second.
 * On iOS, an interruption or an error of the capture session acts as `scheduleStop`, and `proxy.lut` is a RenderJob's.
 * A recording mutes the system's sounds: on iOS unless `needsHaptics` is set, and on Android from version 11.
 * `stopLiveProxy` resolves once nothing appends to the proxy.
 * `listMicrophones` lists the external inputs, and `selectMicrophone` takes any other id as the built-in one.
 * A started microphone emits `captureMicrophoneState` ({ isInterrupted }) about once a second.
 *
 * camera-controls.js builds the arguments of `applyControls` and `setMeteringTarget`. `readMetering` gives `isSettled`
 * and, as far as the camera reports them, `iso`, `shutterUs`, `focus`, and either `kelvin` and `tint` (iOS) or the red,
 * green and blue `gains` (Android).
 *
 * @typedef {object} NativeCamera An element of the result of `listCameras`.
 * @property {string} id vision-camera's id of the device.
 * @property {string} kind As in Lens, like `manualExposure`, `exposureBias` and the `supports…` properties.
 * @property {number} maxZoomRatio
 * @property {number} sensorRotationDegrees The clockwise rotation that makes a frame upright on the unrotated device.
 * @property {{ height: number, minFps: number, maxFps: number, colour: string, pixelFormat?: string }[]} videoModes
 *   `pixelFormat` is a FourCC, on iOS. Android adds `hasPreviewStream`, whether the camera can run a second stream
 *   beside it, and `hasProxyCapacity`, whether the encoder has room for a live proxy.
 * @property {string[]} codecs FourCCs of the codecs that this camera can record.
 * @property {number} photoPixelCount Of the largest photo.
 * @property {number} rawPixelCount 0 without RAW.
 * @property {number[]} [zoomRatios] Android: the zoom ratios at which this camera uses its other physical lenses.
 * @property {boolean} [isNaturallyLandscape] Android: the device's unrotated orientation.
 * @property {{ illuminant: number, colorMatrix: number[], forwardMatrix: number[] }[]} [colorCalibrations] Android.
 */

export const CAPTURE_MODULE = {
  name: 'TallycutCapture',
  platforms: ['ios', 'android'],
  methods: {
    listCameras: [],
    applyControls: ['controls'],
    setMeteringTarget: ['target'],
    readMetering: ['cameraId'],
    recordVideo: ['options'],
    scheduleStop: ['stopAtUs'],
    stopLiveProxy: [],
    savePhoto: ['options'],
    startMicrophone: [],
    stopMicrophone: [],
    listMicrophones: [],
    selectMicrophone: ['microphoneId'],
    setAudioSamplesEnabled: ['isEnabled']
  },
  events: [
    'captureFirstFrame', 'captureFramesDropped', 'captureProxyFailed', 'captureMicrophonesChanged',
    'captureMicrophoneState', 'captureAudioLevel', 'captureAudioSamples', 'captureProgress'
  ]
}
