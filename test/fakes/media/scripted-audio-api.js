// react-native-audio-api 0.13.6's native module and JSI globals, after AudioAPIModule.mm, AudioSessionManager.mm and
// SystemNotificationManager.mm.

import assert from 'node:assert/strict'

import { createAudioBuffer, createNodeFactories } from './scripted-audio-nodes.js'

const UNUSED_GLOBAL_NAMES = [
  'createOfflineAudioContext', 'createAudioRecorder', 'createAudioDecoder', 'createAudioFileUtils'
]

export function installAudioApi (context) {
  const { host, phone, clock } = context
  const subscriptions = new Map()
  const runningContexts = new Set()
  let subscriptionCount = 0
  let shouldManageSession = true
  let desiredCategory = 'playback'
  let hadHeadphones = phone.audioOutputs.hasHeadphones

  // AudioEngine.mm does this whenever the engine starts, also when it restarts after another owner's category change.
  function activateSession () {
    if (shouldManageSession && runningContexts.size > 0) phone.audioSession.setCategory(desiredCategory)
  }

  const emitEvent = (eventName, body) => host.postTask(() => {
    for (const { name, listener } of [...subscriptions.values()]) if (name === eventName) listener(body)
  })

  function createAudioContext (sampleRate) {
    let elapsedUs = 0
    let resumedAtUs = null
    const getElapsedUs = () => elapsedUs + (resumedAtUs === null ? 0 : clock.getMonotonicUs() - resumedAtUs)

    return host.createHostObject('AudioContext', {
      ...createNodeFactories(context),
      sampleRate,
      get currentTime () { return getElapsedUs() / 1e6 },
      get state () { return runningContexts.has(this) ? 'running' : 'suspended' },
      async resume () {
        resumedAtUs ??= clock.getMonotonicUs()
        runningContexts.add(this)
        activateSession()
      },
      async suspend () {
        elapsedUs = getElapsedUs()
        resumedAtUs = null
        runningContexts.delete(this)
      }
    })
  }

  function install () {
    host.setGlobal('createAudioContext', createAudioContext)
    host.setGlobal('createAudioBuffer', (...args) => createAudioBuffer(host, ...args))
    for (const name of UNUSED_GLOBAL_NAMES) host.setGlobal(name, () => assert.fail(`${name} is not implemented`))
    host.setGlobal('AudioEventEmitter', host.createHostObject('AudioEventEmitter', {
      addAudioEventListener (name, listener) {
        subscriptions.set(`${++subscriptionCount}`, { name, listener })
        return `${subscriptionCount}`
      },
      removeAudioEventListener (name, subscriptionId) { subscriptions.delete(subscriptionId) }
    }))
    return true
  }

  host.registerModule('AudioAPIModule', {
    install,
    disableSessionManagement () { shouldManageSession = false },
    observeAudioInterruptions (focusType, isEnabled) { phone.isObservingAudioInterruptions = isEnabled },
    setAudioSessionOptions (category) {
      shouldManageSession = true
      desiredCategory = category
      activateSession()
    }
  })

  phone.audioSession.subscribeCategoryChange(() => {
    emitEvent('routeChange', { reason: 'CategoryChange' })
    activateSession()
  })
  host.onExit(phone.subscribeControl('isMicrophoneInUse', () => {
    if (phone.isObservingAudioInterruptions) {
      emitEvent('interruption', { type: phone.isMicrophoneInUse ? 'began' : 'ended' })
    }
  }))
  host.onExit(phone.subscribeControl('audioOutputs', () => {
    const { hasHeadphones } = phone.audioOutputs
    emitEvent('routeChange', {
      reason: hadHeadphones && !hasHeadphones ? 'OldDeviceUnavailable' : 'NewDeviceAvailable'
    })
    hadHeadphones = hasHeadphones
  }))
}
