import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getCommandWords, matchCommand, VOICE_LANGUAGES } from '#core/realtime/voice/voice-languages.js'

test('English has the four specified words', () => {
  assert.deepEqual(getCommandWords('en-US'), { start: 'action', stop: 'cut', photo: 'cheese', marker: 'mark' })
})

test('every word of every language matches its own command, in any case and punctuation', () => {
  for (const [locale, { words }] of Object.entries(VOICE_LANGUAGES)) {
    assert.deepEqual(Object.keys(words), ['start', 'stop', 'photo', 'marker'])
    for (const [command, spellings] of Object.entries(words)) {
      for (const word of spellings) assert.equal(matchCommand(` ¡${word.toUpperCase()}! `, locale), command)
    }
  }
  assert.equal(matchCommand('Accion.', 'es-ES'), 'start')
})

test('a word inside a phrase, a longer word and a word of another language match nothing', () => {
  for (const transcript of [
    "let's cut to the chase", 'thanks, Mark', 'cut it', 'and', 'and Mark', 'Mark, Mark', 'cut, action', "Mark's",
    'market', 'corten', ''
  ]) {
    assert.equal(matchCommand(transcript, 'en-US'), null, transcript)
  }
})
