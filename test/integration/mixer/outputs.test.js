// Headphones, interruptions and second outputs.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import {
  selectMixerChannels, selectNeedsHeadphones, selectPlayingChannels
} from '#core/realtime/mixer/mixer-selectors.js'
import { selectMixer } from '#core/realtime/mixer/mixer-slice.js'

import { attachAudioRenderer, isSendingAudio, measureTones, setUpMixerShoot } from './mixer-rig.js'

const USB_OUTPUT = { id: 'usb', name: 'USB audio' }

test('a second output plays one microphone alone, which is muted when it is unplugged', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context, { cameras: [{}, {}] })
  const { audioOutputs } = host.services
  const renderAudio = attachAudioRenderer(host, 1200)
  audioOutputs.setOutputs({ secondOutputs: [USB_OUTPUT] })
  for (const slot of [1, 2]) {
    mixer.setRoute(slot, 'own')
    mixer.setEnabled(slot, true)
  }
  await time.advanceClock(600)
  const [output] = audioOutputs.openOutputs
  assert.deepEqual(host.select(selectMixerChannels).map(({ secondOutput }) => secondOutput), [USB_OUTPUT, null])
  assert.ok(output.outputId === 'usb' && output.blocks.length >= 23, `${output.blocks.length} blocks`)

  audioOutputs.setOutputs({ secondOutputs: [] })
  await time.advanceClock(600)
  assert.deepEqual([audioOutputs.openOutputs.size, host.listNoticeCodes()], [0, ['mixer/output-unplugged']])
  for (const samples of await renderAudio()) {
    assert.deepEqual([measureTones(samples, 400), measureTones(samples, 1000)], [[0, 0.23, 0, 0], [0, 0.23, 0, 0]])
  }
})

test('the audio context is held for exactly as long as a second output is open', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context, { cameras: [{}] })
  const { audio, audioOutputs } = host.services
  const getOpenCounts = () => [audioOutputs.openOutputs.size, audio.leases.size]
  audioOutputs.setOutputs({ secondOutputs: [USB_OUTPUT] })
  mixer.setRoute(1, 'own')
  for (const [isEnabled, expectedCounts] of [[true, [1, 1]], [false, [0, 0]]]) {
    mixer.setEnabled(1, isEnabled)
    await time.advanceClock(600)
    assert.deepEqual(getOpenCounts(), expectedCounts)
  }

  audioOutputs.openSecondOutput = () => Promise.reject(new AppError('audio/unavailable', 'outputId usb was refused'))
  mixer.setEnabled(1, true)
  await time.advanceClock(100)
  assert.deepEqual([getOpenCounts(), host.select(selectPlayingChannels)], [[0, 0], []])
})

test('a Lead without headphones asks for them, and requests no audio from any camera', async (context) => {
  const { time, host, cameras: [camera], mixer } = await setUpMixerShoot(context, { hostRole: 'lead' })
  mixer.setSoloSlot(2)
  mixer.resumeMonitoring()
  await time.advanceClock(1500)
  assert.deepEqual(
    [host.select(selectNeedsHeadphones), isSendingAudio(camera), host.services.audio.leases.size], [true, false, 0]
  )
})

test('a Lead plays nothing if its headphones were removed without an event', async (context) => {
  const { time, host: { services: { audio, audioOutputs } }, mixer } =
    await setUpMixerShoot(context, { hostRole: 'lead' })
  const listener = context.mock.fn()
  audio.onBlock(listener)
  audioOutputs.setOutputs({ hasHeadphones: true })
  audioOutputs.getOutputs = async () => ({ hasHeadphones: false, secondOutputs: [] })
  mixer.setEnabled(1, true)
  await time.advanceClock(500)
  assert.deepEqual([listener.mock.callCount(), audio.leases.size], [0, 0])
})

for (const [cause, interruptOutput] of Object.entries({
  'unplugged headphones': ({ audioOutputs }) => audioOutputs.setOutputs({ hasHeadphones: false }),
  'a call': ({ audio }) => audio.emitInterruption()
})) {
  test(`a Deck pauses after ${cause}, and keeps its mix for when the user resumes`, async (context) => {
    const { time, host, cameras: [camera], mixer } = await setUpMixerShoot(context)
    host.services.audioOutputs.setOutputs({ hasHeadphones: true })
    mixer.setEnabled(1, true)
    await time.advanceClock(200)

    interruptOutput(host.services)
    assert.deepEqual([host.services.audio.leases.size, host.listProblemTitles()], [0, ['Listening is paused']])
    await time.advanceUntil(() => !isSendingAudio(camera), { timeoutMs: 20 })
    mixer.resumeMonitoring()
    assert.deepEqual(host.listProblemTitles(), [])
    await time.advanceUntil(() => isSendingAudio(camera), { timeoutMs: 20 })
  })
}

test('an output that cannot start is reported, and its microphone is turned off', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context)
  host.services.audio.acquireContext = () => Promise.reject(new AppError('audio/unavailable', 'scripted'))
  mixer.setSoloSlot(1)
  await time.advanceClock(20)
  assert.deepEqual([host.listShownNoticeCodes(), host.select(selectPlayingChannels)], [['audio/unavailable'], []])
})

test('leaving the role turns everything off', async (context) => {
  const { time, host, mixer } = await setUpMixerShoot(context)
  const initialMixer = host.select(selectMixer)
  mixer.setEnabled(1, true)
  mixer.setSoloSlot(1)
  await time.advanceClock(200)
  host.controllers.membership.leaveRole()
  await time.advanceClock(1000)
  assert.deepEqual([host.select(selectMixer), host.services.audio.leases.size], [initialMixer, 0])
})
