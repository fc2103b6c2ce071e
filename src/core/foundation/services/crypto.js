/**
 * The `crypto` service: primitives that are too slow in JavaScript on a phone. Every method is synchronous, and none
 * changes its inputs. Keys are 32 bytes.
 *
 * @typedef {object} Crypto
 * @property {(byteCount: number) => Uint8Array} getRandomBytes From the system's secure generator.
 * @property {(privateKey: Uint8Array) => Uint8Array} derivePublicKey X25519. Any 32 bytes are a private key.
 * @property {(keys: { privateKey: Uint8Array, publicKey: Uint8Array }) => Uint8Array} deriveSharedSecret X25519.
 *   Throws for a low-order `publicKey`, whose shared secret is all zeros.
 * @property {(input: { key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array,
 *   output?: Uint8Array }) => Uint8Array} encrypt ChaCha20-Poly1305 with a 12-byte `nonce`. The result ends with the
 *   16-byte tag. It is written to `output` if that is given, which must have exactly its length.
 * @property {(input: { key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array }) =>
 *   Uint8Array} decrypt Throws unless the tag is valid.
 * @property {(bytes: Uint8Array) => Uint8Array} computeSha256
 * @property {() => { update: (bytes: Uint8Array) => void, digest: () => Uint8Array }} createSha256 An incremental
 *   hash. `digest` can be called once.
 * @property {(input: { key: Uint8Array, data: Uint8Array }) => Uint8Array} computeHmac HMAC-SHA256.
 * @property {(bytes: Uint8Array) => string} encodeBase64 Standard alphabet, padded.
 * @property {(text: string) => Uint8Array} decodeBase64
 */

export const KEY_BYTES = 32
export const NONCE_BYTES = 12
export const TAG_BYTES = 16
