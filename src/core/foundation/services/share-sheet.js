/**
 * The `shareSheet` service. Errors: `share/failed`, `storage/not-found`.
 *
 * @typedef {object} ShareSheet
 * @property {(options: { path: string, fileName: string }) => Promise<void>} shareFile Offers a `mediaStore` file under
 *   `fileName`, which is one path segment. Resolves when the sheet closes, shared or not; the file may then be removed.
 * @property {() => Promise<void>} removeSharedCopy Android keeps a copy of the last shared file for the receiving app,
 *   until this call, the next share or the next launch.
 * @property {(text: string) => Promise<void>} shareText
 */

export {}
