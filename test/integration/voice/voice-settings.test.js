import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { selectSessionState } from '#core/shoot/session/session-selectors.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { setUpVoiceShoot } from './voice-fixtures.js'

async function setUpLead (context, delayMs = 150) {
  const shoot = await setUpVoiceShoot(context, { cameras: [], delaysMs: [delayMs] })
  function getStatus () {
    const { isEnabled, isListening, problem } = shoot.host.select(selectVoice)
    return [isEnabled ? 'on' : 'off', isListening ? 'listening' : 'idle', problem?.code].filter(Boolean).join(' ')
  }
  return { ...shoot, getStatus, speech: shoot.host.services.speech }
}

test('a device listens only while voice is on, it has a role and the app is in the foreground', async (context) => {
  const { host, time, speakPhrase, getStatus } = await setUpLead(context)
  assert.equal(getStatus(), 'on listening')
  host.services.system.setForeground(false)
  await speakPhrase('action')
  assert.deepEqual([getStatus(), host.select(selectSessionState)], ['on idle', 'idle'])

  host.services.system.setForeground(true)
  await time.advanceClock(1000)
  assert.equal(getStatus(), 'on listening')
  await host.controllers.session.leaveShoot()
  await time.advanceClock(100)
  assert.equal(getStatus(), 'on idle')
})

test('turning voice off discards a word that is still being recognised', async (context) => {
  const { host, time, speakPhrase, getStatus } = await setUpLead(context, 2000)
  await speakPhrase('action', 1500)
  await host.controllers.voice.setEnabled(false)
  await time.advanceClock(3000)
  assert.deepEqual([getStatus(), host.select(selectSessionState)], ['off idle', 'idle'])
})

test('the language chooses the recogniser and the words, and survives a restart', async (context) => {
  const { host, speech, time, speakPhrase } = await setUpLead(context)
  const transcribeAudio = context.mock.method(speech, 'transcribeAudio')
  await host.controllers.voice.setLocale('it-IT')
  await time.advanceClock(2000)
  await speakPhrase('action')
  assert.equal(host.select(selectSessionState), 'idle')
  await speakPhrase('azione')
  assert.equal(host.select(selectSessionState), 'rolling')

  await host.restartApp()
  await time.advanceClock(2000)
  await speakPhrase('taglia')
  assert.equal(host.select(selectSessionState), 'stopped')
  assert.deepEqual(transcribeAudio.mock.calls.map((call) => call.arguments[0].locale), ['it-IT', 'it-IT', 'it-IT'])
})

test('a denied permission keeps voice off, with a link to the system settings', async (context) => {
  const { host, speech, time, getStatus } = await setUpLead(context, null)
  speech.conditions.speechErrorCode = 'voice/permission-denied'
  await host.controllers.voice.setEnabled(true)
  assert.equal(getStatus(), 'off idle voice/permission-denied')
  assert.ok(getCodeText(host.select(selectVoice).problem).hasSettingsLink)

  speech.conditions.speechErrorCode = null
  await host.controllers.voice.setEnabled(true)
  await time.advanceClock(100)
  assert.equal(getStatus(), 'on listening')
})

test('a permission that is revoked during a shoot turns voice off, with one notice', async (context) => {
  const { speech, speakPhrase, getStatus, listShownNoticeCodes } = await setUpLead(context)
  speech.conditions.speechErrorCode = 'voice/permission-denied'
  await speakPhrase('action', 12_000)
  assert.equal(getStatus(), 'off idle voice/permission-denied')
  assert.deepEqual(listShownNoticeCodes(), ['voice/permission-denied'])
})

test('a missing model is named, and listening starts once it is installed', async (context) => {
  const { host, speech, time, speakPhrase, getStatus } = await setUpLead(context)
  speech.conditions.speechErrorCode = 'voice/model-missing'
  await host.controllers.voice.setLocale('fr-FR')
  await speakPhrase('action')
  assert.equal(getStatus(), 'on idle voice/model-missing')
  assert.equal(getCodeText(host.select(selectVoice).problem).title, 'No offline speech model for Français')

  speech.conditions.speechErrorCode = null
  await time.advanceClock(5000)
  assert.equal(getStatus(), 'on listening')
})

test('a recogniser that never answers loses only one utterance', async (context) => {
  const { host, speech, speakPhrase, getStatus } = await setUpLead(context)
  context.mock.method(speech, 'transcribeAudio', () => new Promise(() => {}), { times: 1 })
  await speakPhrase('action', 12_000)
  assert.equal(getStatus(), 'on listening voice/failed')
  await speakPhrase('action')
  assert.deepEqual([getStatus(), host.select(selectSessionState)], ['on listening', 'rolling'])
})

test('a device without the capability reports it', async (context) => {
  const { host, speech } = await setUpLead(context, null)
  speech.conditions.speechErrorCode = 'voice/unsupported'
  await host.restartApp()
  assert.equal(host.select(selectVoice).isSupported, false)
})
