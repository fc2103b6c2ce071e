import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getCodeText } from '#views/texts/code-texts.js'
import { PAIRING_TEXTS } from '#views/texts/pairing-texts.js'

test('each failure has its own title and a next step on both screens, with or without the other device’s name', () => {
  for (const params of [{ isHost: true, name: 'Guest' }, { isHost: true }, { isHost: false, name: 'Studio' }]) {
    const texts = Object.keys(PAIRING_TEXTS).map((code) => getCodeText({ code, params }))
    assert.equal(new Set(texts.map(({ title }) => title)).size, texts.length)
    for (const { title, message } of texts) assert.doesNotMatch(`${title} ${message}`, /undefined/)
  }
})

test('a denied permission links to the system settings', () => {
  assert.equal(getCodeText({ code: 'pairing/bluetooth-denied' }).hasSettingsLink, true)
})

test('a right-to-left name is isolated from the sentence around it', () => {
  const { title } = getCodeText({ code: 'pairing/not-paired', params: { name: 'هاتف' } })
  assert.ok(title.includes('\u2068هاتف\u2069'))
})
