/**
 * The `documentPicker` service: the system's file dialogs.
 * Errors: `documents/save-failed`, `documents/read-failed`, `storage/not-found`.
 *
 * @typedef {object} DocumentPicker
 * @property {(options: { path: string, fileName: string }) => Promise<{ isSaved: boolean }>} saveFile Copies a
 *   `mediaStore` file to where the user chooses. `fileName` is one path segment. `isSaved` is false after a cancel.
 * @property {() => Promise<PickedFile | null>} pickFile Any type of file; null if the user cancels.
 *
 * @typedef {object} PickedFile Nothing is read until `readBytes`, so the caller can refuse a file by name or size.
 * @property {string} name Untrusted text.
 * @property {number} sizeBytes
 * @property {() => Promise<Uint8Array>} readBytes
 */

export {}
