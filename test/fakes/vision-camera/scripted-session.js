// vision-camera 5.2.3's CameraSession, after HybridCameraSession.swift and HybridCameraSession.kt. "Thread" numbers are
// those of github.com/margelo/react-native-vision-camera/issues.

import { readFileSync } from 'node:fs'

import { createEmitter } from '#core/foundation/common/emitter.js'

import { areStreamsSupported } from './camerax-streams.js'
import { resolveConstraints } from './scripted-constraints.js'

const LISTENER_NAMES = ['Started', 'Stopped', 'Error', 'InterruptionStarted', 'InterruptionEnded']
// Neither platform documents these two durations.
const IOS_COMMIT_LATENCY_US = 100_000
const ANDROID_OPEN_LATENCY_MS = 150
const PATCH_URL = new URL('../../../patches/react-native-vision-camera+5.2.3.patch', import.meta.url)
const IS_LIFECYCLE_PATCHED = readFileSync(PATCH_URL, 'utf8').includes('currentActivity?.isFinishing')

export function createScriptedSession ({ host, phone, clock }) {
  const isIos = phone.platform === 'ios'
  const emitters = Object.fromEntries(LISTENER_NAMES.map((name) => [name, createEmitter()]))
  let isActive = false
  let isDestroyed = false
  let isInterrupted = false
  let commitEndUs = -Infinity

  const abortProcess = (message) => host.reportCrash(new Error(message))

  function getInterruptionReason () {
    if (!host.activity.hasAccess('camera')) return 'video-device-not-available-in-background'
    return phone.isCameraInUse ? 'video-device-in-use-by-another-client' : null
  }

  function setRunning (isRunning) {
    if (isRunning === session.isRunning) return
    session.isRunning = isRunning
    // CameraX clears the Camera2 options of a camera that closes.
    if (!isRunning && !isIos) phone.controls = phone.meteringTarget = null
    emitters[isRunning ? 'Started' : 'Stopped'].emit()
  }

  /** Emits in the order of ActiveCameraSessionSingle.kt, where a camera that closes for good also ends its error. */
  function updateState () {
    const isRequested = isActive && !isDestroyed && Object.keys(session.outputs).length > 0
    const reason = isRequested && getInterruptionReason()
    setRunning(isRequested && !reason && !phone.hasCameraFault)
    if (isIos && isRequested && !session.isRunning) phone.interruptRecorder()
    if (isRequested && phone.hasCameraFault) emitters.Error.emit(new Error('Encountered a fatal Camera error!'))
    if (Boolean(reason) === isInterrupted) return
    isInterrupted = !isInterrupted
    emitters[isInterrupted ? 'InterruptionStarted' : 'InterruptionEnded'].emit(isIos ? reason : 'unknown')
  }

  // `startRunning` blocks until the camera runs, while Android's `start` only moves a lifecycle.
  function openCamera () {
    if (isIos) return updateState()
    // VideoCapture.java requests its surface when a started lifecycle attaches it.
    if (isActive && !isDestroyed && session.outputs.video) phone.startVideoStream()
    clock.scheduleTimeout(updateState, ANDROID_OPEN_LATENCY_MS)
  }

  function assertAndroidStreams ({ mode }, outputKinds) {
    if (!areStreamsSupported(phone.androidHardware, mode, outputKinds)) {
      throw new Error('No supported surface combination')
    }
    // HighSpeedVideoSessionConfig.kt refuses the resolution selector that the other pipelines give the preview.
    if (mode.maxFps > 60 && phone.pipelineKind !== 'highSpeed') throw new Error('a high-speed preview has a selector')
  }

  // AVFoundation attaches and detaches outputs after `commitConfiguration` has returned (thread 4086). The races that
  // follow abort only some runs on a phone, and every run here.
  function commitIosOutputs (outputs) {
    for (const output of outputs) {
      // Thread 4156: `stop()` and `configure([])` do not free an output.
      if ((output.session ??= session) !== session) abortProcess(`the ${output.kind} output entered a second session`)
      output.connectionOrientation = output.outputOrientation
    }
    const previousOutputs = Object.values(session.outputs)
    if (outputs.length === previousOutputs.length && outputs.every((output) => previousOutputs.includes(output))) return
    // Threads 3773 and 4001.
    if (isActive) abortProcess('the outputs of a running session were replaced')
    commitEndUs = clock.getMonotonicUs() + IOS_COMMIT_LATENCY_US
  }

  function destroyLifecycle () {
    isDestroyed = true
    updateState()
  }

  // CustomLifecycle.kt: once `onHostDestroy` has destroyed the session's lifecycle, a later `start` does nothing.
  function handleActivityDestruction ({ isFinishing }) {
    if (isFinishing || !IS_LIFECYCLE_PATCHED) destroyLifecycle()
  }

  const session = {
    emitters,
    isRunning: false,
    outputs: {},
    config: null,

    async configure ([connection]) {
      const outputs = (connection?.outputs ?? []).map(({ output }) => output)
      if (phone.permissions.getStatus('camera') !== 'authorized') throw new Error('Camera Permission not yet granted!')
      if (!isIos) {
        // Android unbinds the previous outputs before it tries the new ones.
        session.outputs = {}
        phone.videoStream = null
        setRunning(false)
      }
      if (connection && phone.configureErrors.length > 0) throw phone.configureErrors.shift()
      if (isIos) commitIosOutputs(outputs)
      const outputsByKind = Object.fromEntries(outputs.map((output) => [output.kind, output]))
      session.config = outputsByKind.video && resolveConstraints(phone, connection)
      if (!isIos && session.config) assertAndroidStreams(session.config, Object.keys(outputsByKind))
      session.outputs = outputsByKind
      phone.controls = phone.meteringTarget = null
      openCamera()
    },
    async start () {
      if (isActive) return
      // Thread 3773.
      if (clock.getMonotonicUs() < commitEndUs) abortProcess('startRunning overlapped the attachment of an output')
      isActive = true
      openCamera()
    },
    async stop () {
      isActive = false
      updateState()
    },
    dispose () {
      destroyLifecycle()
      if (phone.session === session) phone.session = null
    }
  }
  for (const name of LISTENER_NAMES) {
    session[`addOn${name}Listener`] = (listener) => ({ remove: emitters[name].subscribe(listener) })
  }

  host.activity.subscribe(updateState)
  host.activity.subscribeService(() => { if (session.isRunning) updateState() })
  host.onExit(phone.subscribeControl('isCameraInUse', updateState))
  if (!isIos) host.onExit(phone.subscribeActivityDestruction(handleActivityDestruction))
  return host.createHybridObject('CameraSession', session)
}
