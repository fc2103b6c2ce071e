// Voice commands: the settings, and the path from the microphone to the session controller. Only Settings prompts for
// a permission. A denied one turns voice off; any other problem leaves it on, and it recovers by itself.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { BOOLEAN_SCHEMA, defineEnum, defineObject } from '#core/foundation/common/schema.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'

import { createGroupPhoto } from './group-photo.js'
import { createCommandRunner } from './voice-commands.js'
import { VOICE_LANGUAGES } from './voice-languages.js'
import { startVoiceListener } from './voice-listener.js'
import { selectVoice, voiceSlice } from './voice-slice.js'

const LOCALES = Object.keys(VOICE_LANGUAGES)
const SETTINGS_FORMAT = { version: 1, schema: defineObject({ isEnabled: BOOLEAN_SCHEMA, locale: defineEnum(LOCALES) }) }
const DISABLING_CODES = ['voice/permission-denied', 'voice/unsupported']
const PERSISTENT_CODES = [...DISABLING_CODES, 'voice/model-missing']

export function createVoiceController ({
  store, clock, logger, speech, system, recordStore, hub, notices, photos, session
}) {
  const disposer = createDisposer()
  const settingsQueue = createSerialQueue()
  const groupPhoto = createGroupPhoto({ store, clock, logger, hub, notices, session, photos })
  const settings = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'voice-settings',
    format: SETTINGS_FORMAT,
    selectValue: ({ voice: { isEnabled, locale } }) => ({ isEnabled, locale }),
    createUpdateAction: voiceSlice.actions.updateVoice
  })

  const getVoice = () => selectVoice(store.getState())
  const updateVoice = (changes) => { store.dispatch(voiceSlice.actions.updateVoice(changes)) }

  function recordProblem (error) {
    const code = PERSISTENT_CODES.includes(error.code) ? error.code : 'voice/failed'
    logger.warn(code, error)
    const params = { language: VOICE_LANGUAGES[getVoice().locale].name, platform: system.getDeviceInfo().platform }
    updateVoice({ problem: { code, params } })
    if (DISABLING_CODES.includes(code)) settings.updateState({ isEnabled: false })
  }

  // While voice stays on, its failure is a problem. One that turns it off is an event.
  function handleListenerError (error) {
    const isRepeated = getVoice().problem?.code === error.code
    recordProblem(error)
    if (!isRepeated && DISABLING_CODES.includes(error.code)) notices.showNotice(error.code, getVoice().problem.params)
  }

  async function checkRecognizer ({ canPrompt }) {
    await speech.prepareRecognizer({ locale: getVoice().locale, canPrompt })
      .then(() => updateVoice({ problem: null }), recordProblem)
  }

  // The user may have installed the model in the system settings.
  function handleForegroundChange (isInForeground) {
    if (isInForeground && getVoice().problem?.code === 'voice/model-missing') checkRecognizer({ canPrompt: false })
  }

  const enqueueChange = (change) => settingsQueue.enqueueTask(change).catch(notices.reportError)

  return {
    async initialize () {
      const onCommand = createCommandRunner({ store, clock, notices, session, groupPhoto })
      disposer.add(
        groupPhoto.acceptRequests(),
        system.onForegroundChange(handleForegroundChange),
        startVoiceListener({ store, clock, speech, system, updateVoice, onCommand, onError: handleListenerError })
      )
      await settings.loadState()
      updateVoice({ isSupported: (await speech.getCapabilities()).isSupported })
    },
    dispose: disposer.dispose,

    setEnabled: (isEnabled) => enqueueChange(async () => {
      if (isEnabled) await checkRecognizer({ canPrompt: true })
      else updateVoice({ problem: null })
      if (!DISABLING_CODES.includes(getVoice().problem?.code)) await settings.updateState({ isEnabled })
    }),

    setLocale: (locale) => enqueueChange(async () => {
      if (!LOCALES.includes(locale)) throw new RangeError(`locale ${locale} is not one of ${LOCALES}`)
      await settings.updateState({ locale })
      if (getVoice().isEnabled) await checkRecognizer({ canPrompt: true })
    })
  }
}
