/**
 * The `shareSheet` service. Errors: `share/failed`, `storage/not-found`.
 *
 * @typedef {object} ShareSheet
 * @property {(options: { path: string, fileName: string }) => Promise<void>} shareFile Offers a `mediaStore` file under
 *   `fileName`, which is one path segment. Resolves when the sheet closes, shared or not; the file may then be removed.
 * @property {(text: string) => Promise<void>} shareText
 */

export {}
