// What `createMediaStore` needs on an Android phone whose media is in `rootDirectory`: react-native-fs and the app's
// file module, on their native fakes.

import { FILES_MODULE } from '#platform/storage/files-module.js'

import { createAdapterHost } from './system/adapter-host.js'
import { installFileModules } from './system/file-modules.js'
import { createSimulatedDisk } from './system/simulated-disk.js'

export function createNodeFileModules (rootDirectory, { maxReadBytes = 4096 } = {}) {
  const platform = 'android'
  const host = createAdapterHost({ platform })
  const disk = createSimulatedDisk({ platform, directory: rootDirectory, mediaDirectory: rootDirectory })
  disk.state.maxReadBytes = maxReadBytes
  installFileModules(host, { platform, disk })

  return {
    filesModule: host.loadNativeModule(FILES_MODULE),
    fileSystem: host.loadLibrary('@dr.pogodin/react-native-fs'),
    state: disk.state
  }
}
