// A phone's internal storage and its external drive, on real directories.

import { mkdirSync } from 'node:fs'
import { join, relative, sep } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { createNativeError } from './native-error.js'

const DOCUMENT_URI_PREFIX = 'content://com.android.externalstorage.documents/document/'

/** A test may change `state` at any time. The drive is the directory `ssd` in `mediaDirectory`. */
export function createSimulatedDisk ({ platform, directory, mediaDirectory = join(directory, 'media') }) {
  const state = { freeBytes: 64e9, driveReference: null, isDriveConnected: true, maxReadBytes: Infinity }
  const driveDirectory = join(mediaDirectory, 'ssd')
  // Android has one directory for both (ReactNativeFsModule.kt, `getTypedExportedConstants`).
  const cacheDirectory = join(directory, 'cache')
  const temporaryDirectory = platform === 'ios' ? join(directory, 'temporary') : cacheDirectory
  for (const path of [driveDirectory, cacheDirectory, temporaryDirectory]) mkdirSync(path, { recursive: true })

  const isOnDrive = (filePath) => relative(driveDirectory, filePath).split(sep)[0] !== '..'
  const isMissing = (filePath) => isOnDrive(filePath) && !(state.driveReference && state.isDriveConnected)

  /** The URI of a file outside the app's own storage. On Android it has no path, only a provider. */
  const getDocumentUri = (filePath) =>
    platform === 'ios' ? pathToFileURL(filePath).href : DOCUMENT_URI_PREFIX + encodeURIComponent(filePath)

  function parseLocation (location) {
    if (location.startsWith(DOCUMENT_URI_PREFIX)) return decodeURIComponent(location.slice(DOCUMENT_URI_PREFIX.length))
    return location.startsWith('file://') ? fileURLToPath(location) : location
  }

  return {
    cacheDirectory,
    directory,
    driveDirectory,
    getDocumentUri,
    state,
    temporaryDirectory,
    getUri: (filePath) => isOnDrive(filePath) ? getDocumentUri(filePath) : pathToFileURL(filePath).href,

    /** Returns the file path of a `mediaStore` path. */
    resolveMediaPath (path) {
      const filePath = join(mediaDirectory, path)
      if (isMissing(filePath)) throw createNativeError('storage/drive-missing', 'the drive is unset or disconnected')
      return filePath
    },

    /** Returns the file path of a path or URI. */
    resolveLocation (location) {
      const filePath = parseLocation(location)
      if (isMissing(filePath)) throw createNativeError('ENOENT', `location ${location} is on a disconnected drive`)
      return filePath
    },

    assertFreeSpace () {
      if (state.freeBytes === 0) throw new Error('write failed: ENOSPC (No space left on device)')
    }
  }
}
