// Wraps every service that takes a path, so that the rest of the app reads a vault item by its ordinary path and gets
// plaintext or `vault/locked`. A service whose native code opens a path itself gets a working copy for the duration of
// the call, and the photo library refuses the item.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { listSourcePaths } from '#core/foundation/services/transcoder.js'

import { createKeyring, createLockedError } from './keyring.js'
import { createVaultDownloads } from './vault-downloads.js'
import { createVaultFiles } from './vault-files.js'
import { selectBlockedPaths, selectIsPhotoLibraryAllowed, selectLockedPaths, selectVaultItems } from './vault-items.js'
import { createVaultPartCache } from './vault-part-cache.js'
import { getItemPath, isTakeProxyPath } from './vault-paths.js'
import { createSharedCopyRemover } from './vault-shared-copy.js'
import { selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'
import { createVaultSpace } from './vault-space.js'
import { createVaultThumbnails } from './vault-thumbnails.js'

// The delay between two chunks while this phone records. It limits encryption to 5 MB/s, because the take needs the
// disk and the JavaScript thread.
const RECORDING_CHUNK_DELAY_MS = 100

/** Features get the first four properties of the result. The others are for the vault's controller. */
export function createVaultStorage ({
  store, biometrics, clock, crypto, documentPicker, encryptedStore, logger, mediaStore, photoLibrary, secretStore,
  shareSheet, system, transcoder
}) {
  const getItem = (path) => selectVaultItems(store.getState()).get(path)
  const isItem = (path) => Boolean(getItem(path))
  const isPhotoLibraryAllowed = (path) => selectIsPhotoLibraryAllowed(store.getState(), path)
  const throttleChunk = () => selectIsRecording(store.getState()) && waitForDelay(clock, RECORDING_CHUNK_DELAY_MS)

  const keyring = createKeyring({ biometrics, crypto, encryptedStore, secretStore })
  const space = createVaultSpace({ store, crypto, mediaStore })
  const getEncryptionKey = () => keyring.getEncryptionKey(selectVaultSettings(store.getState()).publicKey)
  const files =
    createVaultFiles({ crypto, logger, mediaStore, keyring, space, isItem, getEncryptionKey, throttleChunk })
  const downloads = createVaultDownloads({
    store, clock, crypto, logger, mediaStore, keyring, runExclusively: files.runExclusively, throttleChunk
  })
  const thumbnails = createVaultThumbnails({ logger, mediaStore, transcoder, files })
  const sharedCopy = createSharedCopyRemover({ store, clock, logger, shareSheet, isItem })

  /** While the vault is locked, an item allows only its own `transferStep`. */
  const requireAccess = (operation, transferStep) => async (path, ...args) => {
    const isTransfer = transferStep && getItem(path)?.transferStep === transferStep
    const selectRefusedPaths = isTransfer ? selectBlockedPaths : selectLockedPaths
    if (selectRefusedPaths(store.getState()).has(path)) throw createLockedError(`path ${path}`)
    return operation(path, ...args)
  }
  const readRange = requireAccess(files.readRange, 'send')
  const leaseFile = requireAccess(files.leaseFile)
  const getStoredSizeBytes = async (path) => await files.getSizeBytes(path) ?? downloads.getSizeBytes(path)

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
      ({ path, sizeBytes: await getStoredSizeBytes(path) ?? 0, recordFields: { isInVault: true } }))
    return [...storedFiles.filter(({ path }) => !itemPaths.has(getItemPath(path))), ...await Promise.all(items)]
  }

  /** A damaged file gets no working copy, so its reader reports it as it does any missing source. */
  function skipDamagedFile (error) {
    if (error.code !== 'vault/damaged') throw error
    logger.warn('a working copy was not made', error)
  }

  async function runWithWorkingCopies ({ paths, signal, transferStep }, task) {
    const releases = []
    try {
      for (const path of new Set(paths)) {
        await requireAccess(files.leaseFile, transferStep)(path, signal)
          .then((releaseFile) => releases.push(releaseFile), skipDamagedFile)
      }
      return await task()
    } finally {
      await Promise.all(releases.map((releaseFile) => releaseFile()))
    }
  }

  const routeMethod = (methodName, itemMethod) => (path, ...args) => {
    if (itemMethod && isItem(path)) return itemMethod(path, ...args)
    return (downloads[methodName] && isTakeProxyPath(path) ? downloads : mediaStore)[methodName](path, ...args)
  }

  /** `getOptions` returns the `paths` that the method reads, and its `transferStep`, from its argument. */
  const wrapNativeReader = (service, methodName, getOptions = ({ path }) => ({ paths: [path] })) => (argument) =>
    runWithWorkingCopies({ ...getOptions(argument), signal: argument.signal }, () => service[methodName](argument))

  const changeDeliveryCount = (change) => store.dispatch(
    vaultSlice.actions.updateVault({ deliveryCount: selectVault(store.getState()).deliveryCount + change }))

  /** For a dialog that puts the app in the background, which must then not lock the vault. */
  const wrapDelivery = (deliverFile) => (file) => {
    if (!isItem(file.path)) return deliverFile(file)
    changeDeliveryCount(1)
    return deliverFile(file).finally(() => changeDeliveryCount(-1))
  }
  const shareFile = system.getDeviceInfo().platform === 'android'
    ? wrapDelivery(wrapNativeReader(sharedCopy, 'shareFile'))
    : wrapNativeReader(shareSheet, 'shareFile')

  /** An item's bytes change only during its pending repair, because otherwise its encryption may be in progress. */
  async function indexRecording (path) {
    const writeIndex = () => transcoder.indexRecording(path)
    if (!isItem(path)) await writeIndex()
    else if (getItem(path).repairState === 'pending') await files.changePlaintext(path, writeIndex)
  }

  async function saveMedia (media) {
    if (isPhotoLibraryAllowed(media.path)) return photoLibrary.saveMedia(media)
    throw new AppError('vault/no-photo-library', `path ${media.path} or its take is in the vault`)
  }

  function assertUnlocked (paths) {
    const lockedPath = paths.find((path) => selectLockedPaths(store.getState()).has(path))
    if (lockedPath) throw createLockedError(`path ${lockedPath}`)
  }

  /** Returns null unless one of `sourcePaths` can be locked. */
  const createPartCache = ({ sourcePaths, ...options }) => sourcePaths.some(isItem)
    ? createVaultPartCache({ crypto, logger, mediaStore, keyring, getEncryptionKey, throttleChunk, ...options })
    : null

  const wrappedServices = {
    documentPicker: { ...documentPicker, saveFile: wrapDelivery(wrapNativeReader(documentPicker, 'saveFile')) },
    photoLibrary: { ...photoLibrary, saveMedia },
    shareSheet: { ...shareSheet, shareFile },
    transcoder: {
      ...transcoder,
      createProxy: wrapNativeReader(transcoder, 'createProxy', ({ sourcePath }) =>
        ({ paths: [sourcePath], transferStep: 'transcode' })),
      indexRecording,
      remuxProxy: (options) => downloads.runOnPlaintext(options.path, () => transcoder.remuxProxy(options)),
      measureLevels: wrapNativeReader(transcoder, 'measureLevels'),
      createThumbnail: (options) => isItem(options.path)
        ? requireAccess(() => thumbnails.createThumbnail(options))(options.path)
        : transcoder.createThumbnail(options),
      probeMedia: (path) => runWithWorkingCopies({ paths: [path] }, () =>
        downloads.runOnPlaintext(path, () => transcoder.probeMedia(path))),
      decodeAudio: wrapNativeReader(transcoder, 'decodeAudio'),
      exportVideo: wrapNativeReader(transcoder, 'exportVideo', ({ plan }) => ({ paths: listSourcePaths(plan) }))
    },
    mediaStore: {
      ...mediaStore,
      get: routeMethod('get', (path) => readRange(path, 0, Infinity)),
      readRange: routeMethod('readRange', readRange),
      getSizeBytes: routeMethod('getSizeBytes', files.getSizeBytes),
      openUri: routeMethod('openUri', openUri),
      append: routeMethod('append'),
      flush: routeMethod('flush', async (path) => { await files.changePlaintext(path, () => mediaStore.flush(path)) }),
      truncate: routeMethod('truncate', requireAccess(files.truncateFile, 'send')),
      move: (path, destinationPath) =>
        runWithWorkingCopies({ paths: [path], transferStep: 'send' }, () => downloads.move(path, destinationPath)),
      list: listFiles,
      remove: files.removeFile,
      freeBytes: space.getFreeBytes
    }
  }

  return {
    wrappedServices,
    isPhotoLibraryAllowed,
    assertUnlocked,
    createPartCache,
    keyring,
    files,
    downloads,
    thumbnails,
    sharedCopy,
    runWithWorkingCopies
  }
}
