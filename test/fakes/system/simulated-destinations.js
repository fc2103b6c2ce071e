// Where files leave and enter the app: the native modules of camera-roll 7.10.2, react-native-share 12.3.1 and
// @react-native-documents/picker 12.1.0. Each file that leaves is copied, so a test can examine it.

import fs from 'node:fs'
import { basename, join, sep } from 'node:path'

import { createNativeError } from './native-error.js'

function copyOutgoingFile (disk, uri, name) {
  const sourcePath = disk.resolveLocation(uri)
  const path = join(fs.mkdtempSync(join(disk.directory, 'delivered-')), name ?? basename(sourcePath))
  fs.copyFileSync(sourcePath, path)
  return { name: basename(path), path }
}

function createCameraRollModule ({ platform, disk, permissions, photoLibraryItems }) {
  // RNCCameraRoll.mm asks for add-only access, saves the asset, and rejects because it cannot read the asset back.
  async function saveOnIos (saveItem) {
    const isGranted = await permissions.requestPermission('photoLibrary')
    if (!isGranted) {
      throw createNativeError('E_PHOTO_LIBRARY_AUTH_DENIED', 'access is denied', { domain: 'RCTErrorDomain' })
    }
    if (disk.state.freeBytes === 0) {
      throw createNativeError('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain error 3305', { domain: 'PHPhotosErrorDomain' })
    }
    saveItem()
    throw createNativeError('E_UNABLE_TO_SAVE', 'Unknown error from a native module', { domain: 'RCTErrorDomain' })
  }

  return {
    async saveToCameraRoll (uri, { type }) {
      const saveItem = () => photoLibraryItems.push({ type, ...copyOutgoingFile(disk, uri) })
      if (platform === 'ios') return saveOnIos(saveItem)
      disk.assertFreeSpace()
      return { node: { type, image: { uri: `content://media/external/${saveItem()}` } } }
    }
  }
}

function createShareModule ({ platform, disk, showDialog, sharedItems }) {
  return {
    isBase64File: async (url) => url.startsWith('data:'),
    async open ({ url, urls: [uri] = [url], type, message }) {
      // The library's FileProvider covers only the cache (share_download_paths.xml).
      if (platform === 'android' && uri && !disk.resolveLocation(uri).startsWith(disk.cacheDirectory + sep)) {
        throw createNativeError('EUNSPECIFIED', `no configured root contains uri ${uri}`)
      }
      if (!await showDialog()) return { success: false, message: 'CANCELED' }
      sharedItems.push(uri ? { type, ...copyOutgoingFile(disk, uri) } : { message })
      return { success: true, message: 'OK' }
    }
  }
}

function createPickerModule ({ platform, disk, showDialog, savedDocuments, state }) {
  let saveOptions = null

  async function showPicker () {
    if (!await showDialog()) throw createNativeError('OPERATION_CANCELED', 'user canceled the document picker')
  }

  return {
    async pick () {
      await showPicker()
      const path = state.pickedFilePath
      return [
        { uri: disk.getDocumentUri(path), name: basename(path), size: fs.statSync(path).size, type: null, error: null }
      ]
    },

    async pickDirectory () {
      await showPicker()
      const uri = disk.getDocumentUri(disk.driveDirectory)
      return { uri, bookmark: btoa(uri), bookmarkStatus: 'success' }
    },

    // Android shows the picker here and copies in `writeDocuments`. iOS does both there (saveDocuments.ts).
    async saveDocument (options) {
      await showPicker()
      saveOptions = options
      return { uri: disk.getDocumentUri(options.fileName) }
    },

    async writeDocuments (options) {
      if (platform === 'ios') await showPicker()
      if (disk.state.freeBytes === 0) return [{ uri: options.uri, name: null, error: 'ENOSPC' }]
      const document = platform === 'ios'
        ? copyOutgoingFile(disk, options.sourceUris[0])
        : copyOutgoingFile(disk, saveOptions.sourceUris[0], saveOptions.fileName)
      savedDocuments.push(document)
      return [{ uri: disk.getDocumentUri(document.path), name: document.name, error: null }]
    }
  }
}

/** A test may change `state` at any time. A listed file is `{ name, path }`, with its `type` if it has one. */
export function createSimulatedDestinations ({ showSystemDialog, ...dependencies }) {
  const state = { cancelsDialogs: false, pickedFilePath: null }
  const results = { photoLibraryItems: [], savedDocuments: [], sharedItems: [] }

  return {
    ...results,
    state,
    install (host) {
      const showDialog = () => showSystemDialog(host.activity).then(() => !state.cancelsDialogs)
      const context = { ...dependencies, ...results, showDialog, state }
      host.registerModule('RNCCameraRoll', createCameraRollModule(context))
      // The library gives this module to an event emitter when it is imported. The app calls none of its methods.
      if (dependencies.platform === 'ios') host.registerModule('RNCCameraRollPermission', {})
      host.registerModule('RNShare', createShareModule(context))
      host.registerModule('RNDocumentPicker', createPickerModule(context))
    }
  }
}
