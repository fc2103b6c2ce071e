// Recovery codes. A record links one code to one wrapping key, each wrapped under the other, and is never removed.
// A restore links the typed code to the new wrapping key, so an unlock reaches every earlier key through the records.

import { AppError } from '#core/foundation/common/app-error.js'
import { formatCode, generateCode, parseCode } from '#core/foundation/common/base32-code.js'
import { areBytesEqual, decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineObject, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createUuid } from '#core/foundation/common/uuid.js'

import { vaultSlice } from './vault-slice.js'
import { unwrapSecret, wrapSecret } from './wrapped-secret.js'

// The number of characters. They encode 120 random bits, which resist a brute-force search, so one HMAC derives the
// key.
export const RECOVERY_CODE_LENGTH = 24

const LABEL = encodeUtf8('tallycut vault recovery code')
const KEY_PREFIX = 'vault-recovery/'
const RECOVERY_FORMAT = {
  version: 1,
  schema: defineObject({
    id: UUID_SCHEMA,
    number: COUNT_SCHEMA,
    wrappedKey: STRING_SCHEMA,
    wrappedCode: STRING_SCHEMA,
    isConfirmed: BOOLEAN_SCHEMA
  })
}

export function createRecoveryCodes ({ store, crypto, logger, recordStore, keyring }) {
  /** Oldest first. */
  let records = []

  const deriveKey = (code) => crypto.computeHmac({ key: LABEL, data: encodeUtf8(code) })
  const wrapBytes = (key, secret) => wrapSecret({ crypto, key, secret, associatedData: LABEL })
  const unwrapBytes = (key, wrappedText) => unwrapSecret({ crypto, key, wrappedText, associatedData: LABEL })
  const unwrapKey = (code, { wrappedKey }) => unwrapBytes(deriveKey(code), wrappedKey)

  const listCodes = (key) =>
    records.map(({ wrappedCode }) => unwrapBytes(key, wrappedCode)).filter(Boolean).map(decodeUtf8)

  function setRecords (nextRecords) {
    records = nextRecords.sort((left, right) => left.number - right.number)
    const status = records.at(-1)?.isConfirmed ? 'confirmed' : 'unconfirmed'
    store.dispatch(vaultSlice.actions.updateVault({ recoveryStatus: records.length > 0 ? status : 'none' }))
  }

  const loadRecords = async () => setRecords(await recordStore.loadRecords(KEY_PREFIX, RECOVERY_FORMAT))

  async function saveRecord (record) {
    await recordStore.saveRecord(KEY_PREFIX + record.id, RECOVERY_FORMAT, record)
    setRecords([...records.filter(({ id }) => id !== record.id), record])
  }

  /** Links `code` to the current wrapping key. */
  async function linkCode (code, { isConfirmed }) {
    const key = keyring.getWrappingKey()
    await saveRecord({
      id: createUuid(crypto),
      number: (records.at(-1)?.number ?? 0) + 1,
      wrappedKey: wrapBytes(deriveKey(code), key),
      wrappedCode: wrapBytes(key, encodeUtf8(code)),
      isConfirmed
    })
  }

  function maskCode (code, ...otherForms) {
    if (code) logger.addSecrets(formatCode(code, ' '), ...otherForms)
    return code
  }

  return {
    loadRecords,
    linkCode,
    issueCode: () => linkCode(generateCode(crypto.getRandomBytes, RECOVERY_CODE_LENGTH), { isConfirmed: false }),

    /** The newest code of the current wrapping key, or null. */
    getCurrentCode: () => maskCode(listCodes(keyring.getWrappingKey()).at(-1) ?? null),

    /** Gives the keyring every wrapping key that the records connect to the current one. */
    unlockLinkedKeys () {
      const keys = [keyring.getWrappingKey()]
      for (let index = 0; index < keys.length; index++) {
        for (const key of listCodes(keys[index]).flatMap((code) => records.map((record) => unwrapKey(code, record)))) {
          if (key && !keys.some((knownKey) => areBytesEqual(knownKey, key))) keys.push(key)
        }
      }
      keyring.addWrappingKeys(keys.slice(1))
    },

    /** Needs no unlock. Resolves to the canonical form of `text`, and stores that the user has that code. */
    async confirmCode (text) {
      const code = maskCode(parseCode(text, RECOVERY_CODE_LENGTH), text)
      if (!code) throw new AppError('vault/malformed-code', `text of length ${text.length} is not a recovery code`)
      await loadRecords()
      const matches = records.filter((record) => unwrapKey(code, record))
      if (matches.length === 0) throw new AppError('vault/wrong-code', 'no record has this code')
      if (!matches.at(-1).isConfirmed) await saveRecord({ ...matches.at(-1), isConfirmed: true })
      return code
    }
  }
}
