// Listens exactly while voice is on, this device has a role and the app is in front. Each utterance is one short
// request to the recogniser, so no session limit applies, and a failure costs that utterance only.

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { applyTimeout } from '#core/foundation/common/timers.js'
import { selectNeedsCamera, selectRole } from '#core/peers/membership/membership-slice.js'

import { createUtteranceDetector } from './utterance-detector.js'
import { getCommandWords, matchCommand } from './voice-languages.js'
import { selectVoice } from './voice-slice.js'

const RECOGNIZER_TIMEOUT_MS = 10_000
const RETRY_DELAY_MS = 5000

function selectListeningLocale (state) {
  const { isEnabled, locale } = selectVoice(state)
  // An opening camera may be prompting for the microphone.
  const isCameraPending = selectNeedsCamera(state) && ['closed', 'opening'].includes(selectCamera(state).status)
  return isEnabled && selectRole(state) !== null && !isCameraPending ? locale : null
}

/** Returns the function that stops it. */
export function startVoiceListener ({ store, services: { clock, speech, system }, updateVoice, onCommand, onError }) {
  const disposer = createDisposer()
  const controlQueue = createSerialQueue()
  const transcriptionQueue = createSerialQueue()
  // Replaced at every change, so that work from before it can tell that it is obsolete.
  let currentRun = null
  let stopListening = null
  let cancelRetry = null

  const limitDuration = (promise) => applyTimeout(promise, {
    clock,
    timeoutMs: RECOGNIZER_TIMEOUT_MS,
    createError: () => new AppError('voice/failed', `the recogniser exceeded timeoutMs ${RECOGNIZER_TIMEOUT_MS}`)
  })

  async function recognizeUtterance (run, { pcmBytes, spokenAtUs }) {
    // Skipping old utterances bounds the backlog behind a stalled recogniser.
    if (run !== currentRun || clock.getMonotonicUs() - spokenAtUs > RECOGNIZER_TIMEOUT_MS * 1000) return
    const { locale } = run
    const hints = Object.values(getCommandWords(locale))
    const command = matchCommand(await limitDuration(speech.transcribeAudio({ pcmBytes, locale, hints })), locale)
    if (run !== currentRun) return
    updateVoice({ problem: null })
    if (command) onCommand({ command, spokenAtLocalUs: spokenAtUs })
  }

  async function applyRun (run) {
    const stopPreviousRun = stopListening
    stopListening = null
    if (stopPreviousRun) {
      updateVoice({ isListening: false })
      await stopPreviousRun()
    }
    if (!run || run !== currentRun) return

    const detector = createUtteranceDetector({
      onUtterance: (utterance) => transcriptionQueue.enqueueTask(() => recognizeUtterance(run, utterance))
        .catch((error) => { if (run === currentRun) onError(error) })
    })
    await limitDuration(speech.prepareRecognizer({ locale: run.locale, canPrompt: false }))
    stopListening = await speech.startListening(detector.addChunk)
    updateVoice({ isListening: true, problem: null })
  }

  function replaceRun (locale) {
    const run = locale && { locale }
    currentRun = run
    cancelRetry?.()
    controlQueue.enqueueTask(() => applyRun(run)).catch((error) => {
      if (run === currentRun) cancelRetry = clock.scheduleTimeout(refreshRun, RETRY_DELAY_MS)
      onError(error)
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
