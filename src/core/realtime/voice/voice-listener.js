// Listens exactly while voice is on, this device has a role and the app is in front. Each utterance is one short
// request to the recogniser, so no session limit applies, and a failure costs that utterance only.

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { runWithRetry } from '#core/foundation/common/retry.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { applyTimeout } from '#core/foundation/common/timers.js'
import { selectNeedsCamera, selectRole } from '#core/peers/membership/membership-slice.js'

import { createUtteranceDetector } from './utterance-detector.js'
import { getCommandWords, matchCommand } from './voice-languages.js'
import { selectVoice } from './voice-slice.js'

const RECOGNIZER_TIMEOUT_MS = 10_000
const RETRY_BACKOFF = { minMs: 5000, maxMs: 5000 }

function selectListeningLocale (state) {
  const { isEnabled, locale } = selectVoice(state)
  // An opening camera may be prompting for the microphone.
  const isCameraPending = selectNeedsCamera(state) && ['closed', 'opening'].includes(selectCamera(state).status)
  return isEnabled && selectRole(state) !== null && !isCameraPending ? locale : null
}

/** Returns the function that stops it. */
export function startVoiceListener ({ store, clock, speech, system, updateVoice, onCommand, onError }) {
  const disposer = createDisposer()
  const controlQueue = createSerialQueue()
  const transcriptionQueue = createSerialQueue()
  // Aborted and replaced at every change, so that work from before it can tell that it is obsolete.
  let runController = null
  let stopListening = null

  const limitDuration = (promise) => applyTimeout(promise, {
    clock,
    timeoutMs: RECOGNIZER_TIMEOUT_MS,
    createError: () => new AppError('voice/failed', `the recogniser exceeded timeoutMs ${RECOGNIZER_TIMEOUT_MS}`)
  })

  async function recognizeUtterance ({ locale, signal }, { pcmBytes, spokenAtUs }) {
    // Skipping old utterances bounds the backlog behind a stalled recogniser.
    if (signal.aborted || clock.getMonotonicUs() - spokenAtUs > RECOGNIZER_TIMEOUT_MS * 1000) return
    const hints = Object.values(getCommandWords(locale))
    const command = matchCommand(await limitDuration(speech.transcribeAudio({ pcmBytes, locale, hints })), locale)
    if (signal.aborted) return
    updateVoice({ problem: null })
    if (command) onCommand({ command, spokenAtLocalUs: spokenAtUs })
  }

  async function stopMicrophone () {
    const stopPreviousRun = stopListening
    if (!stopPreviousRun) return
    stopListening = null
    updateVoice({ isListening: false })
    await stopPreviousRun()
  }

  async function startMicrophone (run) {
    if (run.signal.aborted) return
    const detector = createUtteranceDetector({
      onUtterance: (utterance) => transcriptionQueue.enqueueTask(() => recognizeUtterance(run, utterance))
        .catch((error) => { if (!run.signal.aborted) onError(error) })
    })
    await limitDuration(speech.prepareRecognizer({ locale: run.locale, canPrompt: false }))
    stopListening = await speech.startListening(detector.addChunk)
    updateVoice({ isListening: true, problem: null })
  }

  function replaceRun (locale) {
    runController?.abort()
    controlQueue.enqueueTask(stopMicrophone).catch(onError)
    if (!locale) return
    runController = new AbortController()
    runWithRetry({
      clock,
      signal: runController.signal,
      backoff: RETRY_BACKOFF,
      runAttempt: (signal) => controlQueue.enqueueTask(() => startMicrophone({ locale, signal })),
      onFailure: onError
    })
  }

  function refreshRun () {
    replaceRun(system.isInForeground() ? selectListeningLocale(store.getState()) : null)
  }

  disposer.add(
    () => replaceRun(null),
    subscribeToSelector(store, selectListeningLocale, refreshRun),
    system.onForegroundChange(refreshRun)
  )
  refreshRun()
  return disposer.dispose
}
