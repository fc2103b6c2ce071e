import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { formatLoanCode, generateLoanCode } from '#core/device/entitlement/loan-rules.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { MAX_ENTRY_LENGTH } from '#core/foundation/logging/entry-text.js'
import { redactText } from '#core/foundation/logging/redaction.js'
import { createHostCode } from '#core/link/handshake/pairing-codes.js'
import { createGroupCredentials } from '#core/peers/route/group-credentials.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'

const encodeKey = (encoding) => (crypto) => Buffer.from(crypto.getRandomBytes(32)).toString(encoding)

const SECRET_GENERATORS = {
  'a pairing or host code': createHostCode,
  'a code in groups': (crypto) => createHostCode(crypto).replace(/.{3}/, '$&\u00a0'),
  'a spoken code': (crypto) => Array.from(createHostCode(crypto)).join(', '),
  'a seat code': (crypto) => generateLoanCode(crypto.getRandomBytes),
  'a formatted seat code': (crypto) => formatLoanCode(generateLoanCode(crypto.getRandomBytes)),
  'a Wi-Fi name': (crypto) => createGroupCredentials(crypto).ssid,
  'a Wi-Fi passphrase': (crypto) => createGroupCredentials(crypto).passphrase,
  'an install id': createUuid,
  'a key in hexadecimal': encodeKey('hex'),
  'a key in spaced hexadecimal': (crypto) => encodeKey('hex')(crypto).match(/../g).join(' '),
  'a key in base 64': encodeKey('base64'),
  'a key in URL-safe base 64': encodeKey('base64url'),
  'a key as a byte array': (crypto) => String(crypto.getRandomBytes(32))
}

// Repeated bytes give the secrets that look most like words, such as "aaaaaaaaaaaa".
const randomBytes = fc.oneof(
  fc.uint8Array({ minLength: 32, maxLength: 32 }),
  fc.nat(255).map((byte) => new Uint8Array(32).fill(byte))
)

function collectTexts (logEntries) {
  const logger = createFakeLogger()
  const texts = []
  logEntries(logger)
  logger.onEntry(({ text }) => { texts.push(text) })
  return texts
}

for (const [name, generateSecret] of Object.entries(SECRET_GENERATORS)) {
  test(`${name} is masked whole, whatever its random bytes`, () => {
    fc.assert(fc.property(randomBytes, (bytes) => {
      const secret = generateSecret({ getRandomBytes: (byteCount) => bytes.slice(0, byteCount) })
      for (const text of [`value ${secret}.`, `{"value":"${secret}"}`, `value=${secret}`, `value/${secret}`]) {
        assert.doesNotMatch(redactText(text).replace('value', ''), /\w/, text)
      }
    }), { seed: 1, numRuns: 2000 })
  })
}

for (const text of [
  'Error Domain=AVFoundationErrorDomain Code=-11800 "The operation could not be completed"',
  'java.lang.IllegalStateException: ERROR_CAMERA_IN_USE at 3840x2160, 29.97 fps, ProRes422HQ',
  'session/camera-microphone-interrupted: Wi-Fi peer-to-peer connect failed with ECONNRESET'
]) {
  test(`a platform's message stays readable: ${text.slice(0, 30)}`, () => assert.equal(redactText(text), text))
}

test('every argument of every level is redacted, including a registered secret that looks like words', () => {
  const secret = 'correct horse battery'
  const error = new AppError(secret, `${secret} 123456`, { params: { secret }, cause: new Error(secret) })
  const texts = collectTexts((logger) => {
    logger.addSecrets(secret)
    logger.info(secret, { [secret]: secret, list: [secret], nested: { secret }, code: '123456' })
    for (const level of ['warn', 'error']) logger[level](secret, error)
    logger.warn('a string was thrown', secret)
  })
  assert.equal(texts.length, 4)
  assert.doesNotMatch(texts.join(), /horse|123456/)
})

test('a long message is shortened without leaving the start of a secret', () => {
  const texts = collectTexts((logger) => {
    for (let length = 280; length < 310; length++) logger.warn(`${'.'.repeat(length)} ABCDEFGHJKMN ${'x '.repeat(1e5)}`)
  })
  assert.equal(texts.length, 30)
  for (const text of texts) assert.ok(text.length <= MAX_ENTRY_LENGTH && !text.includes('A'), text)
})

test('an entry has its figures, causes and stack positions', () => {
  const stack = 'TypeError: x\n    at startTake (address at main.jsbundle:1:2345678)\n    at apply (native)'
  const cause = new AppError('storage/full', 'no space')
  assert.deepEqual(collectTexts((logger) => {
    logger.info('clip ended', { durationUs: 4_500_000_000, fps: 30000 / 1001, isProxyComplete: true })
    logger.error('render failed', Object.assign(new TypeError('x', { cause }), { stack }))
  }), [
    'clip ended\ndurationUs=4500000000 fps=29.97 isProxyComplete=true',
    'render failed\nTypeError: x\nstorage/full: no space\nat startTake 1:2345678'
  ])
})

test('a value that cannot be formatted does not throw at the caller', () => {
  const logger = createFakeLogger()
  logger.warn('failed', Object.create(null))
  assert.deepEqual(logger.errors.map(({ message }) => message), ['an entry of level warning was not logged'])
})
