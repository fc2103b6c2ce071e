/**
 * The `photoLibrary` service. It asks for add-only permission on first use.
 * Errors: `photo-library/denied`, `photo-library/save-failed`, `storage/full`, `storage/not-found`.
 *
 * @typedef {object} PhotoLibrary
 * @property {(options: { path: string, type: 'video' | 'photo' }) => Promise<void>} saveMedia Copies a `mediaStore`
 *   file into the library under its own file name.
 */

export {}
