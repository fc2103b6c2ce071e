/**
 * The `encryptedStore` service: small strings, encrypted at rest. On Android the library falls back to plain text when
 * the key store fails, so a key is stored here only when wrapped by one that the keychain holds.
 * Both methods reject with `storage/encrypted-unavailable`; only an absent item reads as null.
 *
 * @typedef {object} EncryptedStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem On iOS it deletes the old value first.
 */

export {}
