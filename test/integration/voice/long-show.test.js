import assert from 'node:assert/strict'
import { test } from 'node:test'

import { membershipSlice } from '#core/peers/membership/membership-slice.js'
import { startVoiceListener } from '#core/realtime/voice/voice-listener.js'
import { voiceSlice } from '#core/realtime/voice/voice-slice.js'
import { createStore } from '#core/store.js'
import { createFakeSpeech } from '#test/fakes/fake-speech.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const MINUTE_COUNT = 75
const CONVERSATION = "so let's cut to the chase, thanks, Mark, and ".repeat(13)

test('in 75 minutes of speech only the marks are transcribed, each with its time within a chunk', async (context) => {
  const time = createVirtualTime()
  const clock = time.createClock({ skewPpm: 50 })
  const speech = createFakeSpeech({ clock })
  const transcribeAudio = context.mock.method(speech, 'transcribeAudio')
  const store = createStore({ logger: createFakeLogger() })
  const updateVoice = (changes) => store.dispatch(voiceSlice.actions.updateVoice(changes))
  const commands = []
  store.dispatch(membershipSlice.actions.setRole({ role: 'deck' }))
  updateVoice({ isEnabled: true })
  const onCommand = (command) => commands.push(command)
  startVoiceListener({
    store, clock, speech, system: createFakeSystem(), updateVoice, onCommand, onError: assert.ifError
  })

  for (let minute = 0; minute < MINUTE_COUNT; minute++) {
    speech.speakPhrase(CONVERSATION)
    await time.advanceClock(57_000)
    const expectedUs = clock.getMonotonicUs()
    speech.speakPhrase('mark')
    await time.advanceClock(3000)
    const results = commands.splice(0).map(({ command, spokenAtLocalUs }) =>
      [command, Math.abs(spokenAtLocalUs - expectedUs) <= 50_000])
    assert.deepEqual(results, [['marker', true]], `minute ${minute}`)
  }
  assert.equal(transcribeAudio.mock.callCount(), MINUTE_COUNT)
})
