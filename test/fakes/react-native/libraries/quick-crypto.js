// The native halves of react-native-quick-crypto and quick-base64 on `node:crypto`, from their `*.nitro.ts` specs.

import crypto from 'node:crypto'

// In the order of the library's KFormatType, KeyEncoding and KeyType enums.
const KEY_FORMATS = ['der', 'pem']
const KEY_ENCODINGS = ['pkcs1', 'pkcs8', 'spki', 'sec1']
const KEY_IMPORTERS = [({ key }) => crypto.createSecretKey(key), crypto.createPublicKey, crypto.createPrivateKey]

const copyToArrayBuffer = (bytes) => new Uint8Array(bytes).buffer

/** Nitro converts only an ArrayBuffer, not a view of one. */
function readArrayBuffer (value) {
  if (ArrayBuffer.isView(value)) throw new TypeError(`expected an ArrayBuffer, received ${value.constructor.name}`)
  return Buffer.from(value)
}

function createKeyObjectHandle () {
  let keyObject
  return {
    getAsymmetricKeyType: () => keyObject.asymmetricKeyType,
    init (keyType, key, format, encoding) {
      keyObject = KEY_IMPORTERS[keyType]({
        key: readArrayBuffer(key), format: KEY_FORMATS[format], type: KEY_ENCODINGS[encoding]
      })
      return true
    },
    /** Without a format, an X25519 key is exported raw. */
    exportKey (format, encoding) {
      if (format !== undefined) {
        const source = KEY_ENCODINGS[encoding] === 'spki' && keyObject.type === 'private'
          ? crypto.createPublicKey(keyObject)
          : keyObject
        return copyToArrayBuffer(source.export({ format: KEY_FORMATS[format], type: KEY_ENCODINGS[encoding] }))
      }
      const { d, x } = keyObject.export({ format: 'jwk' })
      return copyToArrayBuffer(Buffer.from(d ?? x, 'base64url'))
    }
  }
}

function createEdKeyPair () {
  let curve
  const convertToJwk = (field, key) =>
    ({ format: 'jwk', key: { kty: 'OKP', crv: curve, x: '', [field]: readArrayBuffer(key).toString('base64url') } })
  return {
    setCurve (name) { curve = name.toUpperCase() },
    diffieHellman: (privateKey, publicKey) => copyToArrayBuffer(crypto.diffieHellman({
      privateKey: crypto.createPrivateKey(convertToJwk('d', privateKey)),
      publicKey: crypto.createPublicKey(convertToJwk('x', publicKey))
    }))
  }
}

function createDigest () {
  let digest
  return {
    createHash (algorithm) { digest = crypto.createHash(algorithm) },
    createHmac (algorithm, key) { digest = crypto.createHmac(algorithm, readArrayBuffer(key)) },
    update (data) { digest.update(readArrayBuffer(data)) },
    digest: () => copyToArrayBuffer(digest.digest())
  }
}

function createCipher ({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
  const cipher = crypto[isCipher ? 'createCipheriv' : 'createDecipheriv'](
    cipherType, readArrayBuffer(cipherKey), readArrayBuffer(iv), { authTagLength: authTagLen }
  )
  return {
    final: () => copyToArrayBuffer(cipher.final()),
    getAuthTag: () => copyToArrayBuffer(cipher.getAuthTag()),
    setAAD: (data) => Boolean(cipher.setAAD(readArrayBuffer(data))),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(readArrayBuffer(tag))),
    update: (data) => copyToArrayBuffer(cipher.update(readArrayBuffer(data)))
  }
}

export function registerQuickCrypto (host) {
  const factories = {
    Cipher: () => ({
      getCipherInfo: (name, keyLength, ivLength) => crypto.getCipherInfo(name, { keyLength, ivLength })
    }),
    CipherFactory: () => ({ createCipher: (options) => host.createHybridObject('Cipher', createCipher(options)) }),
    EdKeyPair: createEdKeyPair,
    Hash: createDigest,
    Hmac: createDigest,
    KeyObjectHandle: createKeyObjectHandle,
    Random: () => ({ randomFillSync: crypto.randomFillSync }),
    Utils: () => ({})
  }
  for (const [name, createMembers] of Object.entries(factories)) {
    host.registerHybridObject(name, () => host.createHybridObject(name, createMembers()))
  }
  host.registerModule('QuickBase64', {
    base64FromArrayBuffer: (buffer, isUrlSafe) => readArrayBuffer(buffer).toString(isUrlSafe ? 'base64url' : 'base64'),
    base64ToArrayBuffer: (text) => copyToArrayBuffer(Buffer.from(text, 'base64'))
  })
}
