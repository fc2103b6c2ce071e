/**
 * The `keyValueStore` service: small strings, each replaced atomically. Core uses it through `createRecordStore`.
 * A write rejects with `storage/full` or `storage/write-failed`.
 *
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<(string | null)[]>} getItems One native call, for at most 999 keys, which is
 *   the limit of a query's parameters in older SQLite. It rejects if any value cannot be read.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

export {}
