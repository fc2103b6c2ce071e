/**
 * The `keyValueStore` service: small strings, each replaced atomically. Core uses it through `createRecordStore`.
 * A write rejects with `storage/full` or `storage/write-failed`.
 *
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

export {}
