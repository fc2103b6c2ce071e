/**
 * The `secretStore` service: small strings in the keychain. They are in no backup and never reach another device.
 * Both methods reject with `devices/keychain-unavailable`; only an absent secret reads as null.
 *
 * @typedef {object} SecretStore
 * @property {(name: string) => Promise<string | null>} getSecret
 * @property {(name: string, value: string) => Promise<void>} setSecret
 */

export {}
