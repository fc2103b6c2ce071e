// Wraps `mediaStore`, so that the rest of the app reads a vault item by its ordinary path and gets plaintext or
// `vault/locked`. A service whose native code opens a path itself gets a working copy for the duration of the call.

import { listSourcePaths } from '#core/foundation/services/transcoder.js'
import { createKeyring, createLockedError } from './keyring.js'
import { createVaultFiles } from './vault-files.js'
import { selectLockedPaths, selectVaultItems } from './vault-items.js'
import { getItemPath } from './vault-paths.js'
import { createVaultReaders } from './vault-readers.js'
import { createVaultSpace } from './vault-space.js'

const listPath = ({ path }) => [path]
const listProxySourcePath = ({ sourcePath }) => [sourcePath]
const listPlanPaths = ({ plan }) => listSourcePaths(plan)

// For each method that reads files natively, the function from its argument to their paths.
const NATIVE_READERS = {
  documentPicker: { saveFile: listPath },
  shareSheet: { shareFile: listPath },
  transcoder: {
    createProxy: listProxySourcePath,
    probeMedia: (path) => [path],
    decodeAudio: listPath,
    exportVideo: listPlanPaths
  }
}

/** Returns the `services` for the rest of the app, and the `vaultStorage` that only the vault's controller uses. */
export function createVaultStorage ({ store, services }) {
  const { logger, mediaStore } = services
  const keyring = createKeyring(services)
  const readers = createVaultReaders({ services, keyring })
  const space = createVaultSpace({ store, services })
  const files = createVaultFiles({ services, keyring, readers, space })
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
    const items = [...itemPaths].map(async (path) => ({ path, sizeBytes: await files.getSizeBytes(path) ?? 0 }))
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

  const wrappedServices = {
    ...services,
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
  for (const [serviceName, methods] of Object.entries(NATIVE_READERS)) {
    wrappedServices[serviceName] = { ...services[serviceName] }
    for (const [methodName, listPaths] of Object.entries(methods)) {
      wrappedServices[serviceName][methodName] = (argument) =>
        runWithWorkingCopies(listPaths(argument), argument.signal, () => services[serviceName][methodName](argument))
    }
  }

  const vaultStorage = { keyring, readers, files, runWithWorkingCopies, listStoredFiles: mediaStore.list }
  return { services: wrappedServices, vaultStorage }
}
