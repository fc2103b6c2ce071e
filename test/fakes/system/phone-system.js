// The radios, permissions, storage and system dialogs of several phones, as native modules. TCP crosses real loopback
// sockets, and files are in each device's directory.

import { createLoopbackStreams } from '#test/fakes/radios/byte-streams.js'
import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'

import { installAsyncStorageModule } from './async-storage-module.js'
import { installFileModules } from './file-modules.js'
import { createSimulatedDestinations } from './simulated-destinations.js'
import { createSimulatedDeviceStatus } from './simulated-device-status.js'
import { createSimulatedDisk } from './simulated-disk.js'
import { createSimulatedForegroundService } from './simulated-foreground-service.js'
import { createSimulatedKeystore } from './simulated-keystore.js'
import { createSimulatedNotifications } from './simulated-notifications.js'
import { showSystemDialog } from './system-dialog.js'

const DIALOG_DURATION_MS = 800

export function createPhoneSystem ({ time }) {
  const streams = createLoopbackStreams({ time })
  const radios = createSimulatedRadios({ time, streams })

  /** Also gives `device` its `permissions`, and the members of its disk that the media fakes use. */
  function addDevice (device) {
    const { platform, apiLevel, clock, directory } = device
    const radio = radios.addDevice({ platform, apiLevel, clock, dialogDurationMs: DIALOG_DURATION_MS })
    const { permissions } = radio
    const disk = createSimulatedDisk({ platform, directory })
    const context = { platform, apiLevel, clock, disk, permissions }
    const parts = {
      radio,
      deviceStatus: createSimulatedDeviceStatus(context),
      foregroundService: createSimulatedForegroundService(context),
      keystore: createSimulatedKeystore(context),
      notifications: createSimulatedNotifications(context),
      destinations: createSimulatedDestinations({
        ...context,
        showSystemDialog: (activity) =>
          showSystemDialog({ activity, clock, dialogDurationMs: radio.device.dialogDurationMs })
      })
    }
    const { assertFreeSpace, resolveLocation, resolveMediaPath, temporaryDirectory } = disk
    Object.assign(device, { assertFreeSpace, permissions, resolveLocation, resolveMediaPath, temporaryDirectory })

    return {
      ...parts,
      disk,
      permissions,
      install (host) {
        for (const part of Object.values(parts)) part.install(host)
        installFileModules(host, context)
        installAsyncStorageModule(host, context)
      }
    }
  }

  return { addDevice, radios, getTcpByteCount: streams.getByteCount, close: streams.closeStreams }
}
