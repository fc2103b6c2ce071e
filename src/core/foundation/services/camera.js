/**
 * The `camera` service: the only owner of the camera and the microphone. It reports events and decides nothing.
 * Instants (`…AtUs`, `firstFrameUs`) are integer microseconds of local time (`clock.getMonotonicUs()`), and paths are
 * `mediaStore` paths. Subscriptions return their unsubscribe function, may be made at any time, survive `close` and
 * `open`, and deliver only while the camera is open. camera-settings.js defines the settings and capabilities.
 *
 * Errors: `camera/permission-denied`, `camera/microphone-denied`, `camera/unavailable` (no camera, or it is
 * interrupted), `camera/not-open`, `camera/format-unsupported`, `camera/busy` (refused during a recording),
 * `camera/not-recording`, `camera/recording-failed`, `camera/photo-failed`, `storage/full`, `storage/drive-missing`.
 *
 * @typedef {object} Camera
 * @property {(props: { style?: object }) => object} Preview Component that shows the whole picture, fitted.
 * @property {() => { rotationDegrees: 0 | 90 | 180 | 270, isMirrored: boolean }} getPreviewTransform `Preview` shows
 *   the upright frame turned clockwise by this, as under a rotation lock, and then flipped from left to right.
 * @property {() => Promise<{ camera: boolean, microphone: boolean }>} requestPermissions Prompts if it still can.
 * @property {() => Promise<CameraCapabilities>} getCapabilities Also answers while closed.
 * @property {() => Promise<Microphone[]>} listMicrophones The built-in one first. Complete only while open.
 * @property {(settings: CameraSettings) => Promise<CameraSettings>} open Needs both permissions. Resolves with the
 *   settings that are really applied (see `resolveCameraSettings`). When already open, it acts as `configure`.
 * @property {(settings: CameraSettings) => Promise<CameraSettings>} configure Takes whole settings, not changes. During
 *   a recording, a change of a FIXED_KEYS value rejects with `camera/busy`. A rejection keeps the previous settings.
 * @property {(settings: PhotoSettings | null) => Promise<void>} setSensorPreview Between recordings, `Preview` and the
 *   frames then show the whole sensor (SENSOR_ASPECT_RATIO) in SDR, and a photo with `settings` is taken without delay.
 *   A recording starts later, because the session must change. Null, a rejection, `close` and a change to a
 *   lens that lacks the photo format return to the video.
 * @property {() => Promise<Metering>} readMetering Rejects while the camera is closed or interrupted.
 * @property {() => Promise<void>} close Idempotent. Finishes a recording first, as `recordingEnded` with `interrupted`.
 * @property {() => 'landscape' | 'portrait'} getOrientation Of a recording that starts now. Fixed during a recording.
 * @property {(options: RecordingOptions) => Promise<RecordingStart>} startRecording Resolves at the first frame. After
 *   a rejection no recording is active and no `recordingEnded` follows.
 * @property {(options: { stopAtUs: number }) => Promise<RecordingResult>} stopRecording Records until `stopAtUs`, or
 *   stops at once if that has passed, and resolves when the files are closed. A stop that takes effect before the
 *   first frame rejects both calls with `camera/not-recording`. While it is pending, a fault rejects it (recover the
 *   file then) instead of causing `recordingEnded`.
 * @property {() => { lastFrameUs: number, droppedFrameCount: number } | null} getRecordingProgress Null unless a
 *   recording has started. `lastFrameUs` rises about every 200 ms for as long as frames reach the file.
 * @property {() => Promise<void>} stopLiveProxy Resolves once nothing appends to the proxy, whose last fragment may be
 *   torn. The full-quality file continues. No-op without one, and never rejects.
 * @property {(options: { path: string, settings: PhotoSettings }) => Promise<{ width: number, height: number }>}
 *   capturePhoto Silent. Never interrupts a recording: during one, only the lens's photo formats that have
 *   `isAvailableWhileRecording` are accepted (else `camera/busy`), and the photo is cropped from a 1080p frame.
 *   `path` is on internal storage. A fault can leave it partial, beside a whole file at `getOriginalPhotoPath`, which
 *   is in the requested format or JPEG.
 * @property {(listener: (event: CameraEvent) => void) => () => void} onEvent
 * @property {(options: { maxEdgePx: number, fps: number, quality: number }, listener: (frame: { jpegBytes: Uint8Array,
 *   width: number, height: number, capturedAtUs: number }) => void) => () => void} subscribePreviewFrames Upright
 *   frames; `quality` is 0 to 1. Frames are dropped rather than queued, so they never delay a recording.
 * @property {(listener: (frame: MonitorFrame) => void) => () => void} subscribeMonitorFrames For Skia monitoring, and
 *   for scopes, which draw the frame on a small surface and read it back. They arrive only in the foreground.
 * @property {(listener: (level: { rmsDbfs: number, peakDbfs: number }) => void) => () => void} subscribeAudioLevel One
 *   level for each AUDIO_LEVEL_INTERVAL_MS of sound, from SILENCE_DBFS to 0.
 * @property {(listener: (chunk: { pcmBytes: Uint8Array, capturedAtUs: number }) => void) => () => void}
 *   subscribeAudioSamples Consecutive chunks of at most 100 ms: mono, signed 16-bit little-endian, at
 *   MICROPHONE_SAMPLE_RATE_HZ. `capturedAtUs` is the time of the first sample.
 */

/**
 * @typedef {object} RecordingOptions
 * @property {string} path A new file, named with `getRecordingExtension`. After a kill, `recoverMp4File` repairs it.
 * @property {string | null} proxyPath Where to append the proxy during the recording. Frame 0 of both files is the same
 *   picture. Ignored unless the video format has `supportsLiveProxy`.
 * @property {number} proxyFps The take's rate.
 * @property {number} startAtUs The file starts near this instant, or at once if it has passed.
 * @property {boolean} [needsHaptics] A recording mutes the phone's notification sounds. iOS can mute them only together
 *   with haptics, so with this option it mutes neither.
 *
 * @typedef {{ firstFrameUs: number, width: number, height: number, fps: number }} RecordingStart `firstFrameUs` is the
 *   capture time of the file's first frame, from 0.2 s before `startAtUs` to a second after. The size is as displayed.
 * @typedef {{ durationUs: number, droppedFrameCount: number, isProxyComplete: boolean }} RecordingResult
 *   `droppedFrameCount` counts the frames missing between the first and the last. An incomplete proxy is left on disk.
 *
 * @typedef {{ id: string, name: string, kind: 'builtIn' | 'usb' | 'wired' | 'bluetooth' }} Microphone A USB-C or
 *   Lightning microphone is `usb`; an analogue headset is `wired`. The built-in one has BUILT_IN_MICROPHONE_ID.
 *
 * @typedef {{ type: 'recordingEnded', reason: 'interrupted' | 'storageFull' | 'driveRemoved' | 'failed' }
 *   | { type: 'interruptionBegan', reason: 'background' | 'inUse' | 'overheated' | 'unknown' }
 *   | { type: 'interruptionEnded' }
 *   | { type: 'microphoneChanged', microphone: Microphone, microphones: Microphone[] }
 *   | { type: 'microphoneInterruptionChanged', isInterrupted: boolean, delayMs?: number }
 *   | { type: 'liveProxyFailed' }} CameraEvent
 *   `recordingEnded`: a started recording stopped by itself. Nothing writes to its files any more, its proxy is
 *   incomplete, and `recoverMp4File` gives its duration. `interruptionBegan` precedes the `recordingEnded` that it
 *   causes; the camera stays open and resumes by itself. `microphoneChanged`: the list or the input in use changed. An
 *   unplugged input falls back to the built-in one, the recording continues, and `micId` is used again when it returns.
 *   `microphoneInterruptionChanged`: a call or another app took or returned the microphone alone. The recording
 *   continues over silence. The change happened up to `delayMs` earlier. A camera opens as uninterrupted.
 *
 * @typedef {object} MonitorFrame A frame of about 1080p in the recording's own transfer function, without a copy.
 *   Call `release` promptly: until then no other monitor frame arrives, and on iOS no preview frame.
 * @property {unknown} nativeBuffer The argument of `Skia.Image.MakeImageFromNativeBuffer`.
 * @property {number} width Before rotation.
 * @property {number} height
 * @property {0 | 90 | 180 | 270} rotationDegrees The clockwise rotation that makes it upright.
 * @property {boolean} [isPreviewMirrored] `Preview` shows the upright frame flipped from left to right.
 * @property {() => void} release
 */

import { clampValue } from '#core/foundation/common/numbers.js'

export const MICROPHONE_SAMPLE_RATE_HZ = 16000
export const AUDIO_LEVEL_INTERVAL_MS = 50
export const SILENCE_DBFS = -100

/** `amplitude` is a fraction of full scale. */
export const convertToDbfs = (amplitude) => clampValue(20 * Math.log10(amplitude), SILENCE_DBFS, 0)

/** The `reason` of a `recordingEnded` that a storage error causes, by error code. */
export const STORAGE_END_REASONS = { 'storage/full': 'storageFull', 'storage/drive-missing': 'driveRemoved' }
