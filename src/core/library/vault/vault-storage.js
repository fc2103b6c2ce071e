// Wraps every service that takes a path, so that the rest of the app reads a vault item by its ordinary path and gets
// plaintext or `vault/locked`. A service whose native code opens a path itself gets a working copy for the duration of
// the call, and the photo library refuses the item.

import { AppError } from '#core/foundation/common/app-error.js'
import { listSourcePaths } from '#core/foundation/services/transcoder.js'

import { createKeyring, createLockedError } from './keyring.js'
import { createVaultFiles, getItemPath } from './vault-files.js'
import { selectIsPhotoLibraryAllowed, selectLockedPaths, selectVaultItems } from './vault-items.js'
import { createVaultSpace } from './vault-space.js'

/** Features get `wrappedServices` and `isPhotoLibraryAllowed`. The others are for the vault's controller. */
export function createVaultStorage ({
  store, biometrics, crypto, documentPicker, encryptedStore, logger, mediaStore, photoLibrary, shareSheet, transcoder
}) {
  const keyring = createKeyring({ biometrics, crypto, encryptedStore })
  const space = createVaultSpace({ store, crypto, mediaStore })
  const files = createVaultFiles({ crypto, logger, mediaStore, keyring, space })
  const isPhotoLibraryAllowed = (path) => selectIsPhotoLibraryAllowed(store.getState(), path)
  const isItem = (path) => selectVaultItems(store.getState()).has(path)

  const requireAccess = (operation) => async (path, ...args) => {
    if (selectLockedPaths(store.getState()).has(path)) throw createLockedError(`path ${path}`)
    return operation(path, ...args)
  }
  const readRange = requireAccess(files.readRange)
  const leaseFile = requireAccess(files.leaseFile)

  async function openUri (path) {
    const releaseFile = await leaseFile(path)
    try {
      const { uri, release } = await mediaStore.openUri(path)
      return { uri, release () { releaseFile().then(release) } }
    } catch (error) {
      await releaseFile()
      throw error
    }
  }

  async function listFiles (directory) {
    const storedFiles = await mediaStore.list(directory)
    const itemPaths = new Set(storedFiles.flatMap(({ path }) => getItemPath(path) === path ? [] : getItemPath(path)))
    const items = [...itemPaths].map(async (path) =>
      ({ path, sizeBytes: await files.getSizeBytes(path) ?? 0, recordFields: { isInVault: true } }))
    return [...storedFiles.filter(({ path }) => !itemPaths.has(getItemPath(path))), ...await Promise.all(items)]
  }

  /** A damaged file gets no working copy, so its reader reports it as it does any missing source. */
  function skipDamagedFile (error) {
    if (error.code !== 'vault/damaged') throw error
    logger.warn('a working copy was not made', error)
  }

  async function runWithWorkingCopies (paths, signal, task) {
    const releases = []
    try {
      for (const path of [...new Set(paths)].filter(isItem)) {
        await leaseFile(path, signal).then((releaseFile) => releases.push(releaseFile), skipDamagedFile)
      }
      return await task()
    } finally {
      await Promise.all(releases.map((releaseFile) => releaseFile()))
    }
  }

  const routeMethod = (methodName, itemMethod) => (path, ...args) =>
    isItem(path) ? itemMethod(path, ...args) : mediaStore[methodName](path, ...args)

  /** `listPaths` returns the paths that the method reads, from its argument. */
  const wrapNativeReader = (service, methodName, listPaths = ({ path }) => [path]) => (argument) =>
    runWithWorkingCopies(listPaths(argument), argument.signal, () => service[methodName](argument))

  async function saveMedia (media) {
    if (isPhotoLibraryAllowed(media.path)) return photoLibrary.saveMedia(media)
    throw new AppError('vault/no-photo-library', `path ${media.path} or its take is in the vault`)
  }

  const wrappedServices = {
    documentPicker: { ...documentPicker, saveFile: wrapNativeReader(documentPicker, 'saveFile') },
    photoLibrary: { ...photoLibrary, saveMedia },
    shareSheet: { ...shareSheet, shareFile: wrapNativeReader(shareSheet, 'shareFile') },
    transcoder: {
      ...transcoder,
      createProxy: wrapNativeReader(transcoder, 'createProxy', ({ sourcePath }) => [sourcePath]),
      // An item's bytes never change, because its encryption may be in progress.
      indexRecording: async (path) => { if (!isItem(path)) await transcoder.indexRecording(path) },
      probeMedia: wrapNativeReader(transcoder, 'probeMedia', (path) => [path]),
      decodeAudio: wrapNativeReader(transcoder, 'decodeAudio'),
      exportVideo: wrapNativeReader(transcoder, 'exportVideo', ({ plan }) => listSourcePaths(plan))
    },
    mediaStore: {
      ...mediaStore,
      get: routeMethod('get', (path) => readRange(path, 0, Infinity)),
      readRange: routeMethod('readRange', readRange),
      getSizeBytes: routeMethod('getSizeBytes', files.getSizeBytes),
      openUri: routeMethod('openUri', openUri),
      move: (path, ...args) => runWithWorkingCopies([path], undefined, () => mediaStore.move(path, ...args)),
      list: listFiles,
      remove: files.removeFile,
      freeBytes: space.getFreeBytes
    }
  }

  return { wrappedServices, isPhotoLibraryAllowed, keyring, files, runWithWorkingCopies }
}
