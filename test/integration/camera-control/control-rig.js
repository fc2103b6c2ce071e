// A shoot with shortcuts for tests of remote camera control. A Lead hosts by default.

import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { createFakeCapabilities } from '#test/fakes/fake-camera.js'
import { createRecordingRig } from '#test/support/recording-rig.js'
import { getCodeText } from '#views/texts/code-texts.js'

export const createDeviceOptions = (lensOptions) =>
  ({ cameraOptions: { capabilities: createFakeCapabilities(lensOptions) } })

export const LOG_DEVICE = createDeviceOptions({ colours: ['SDR', 'Log'] })
export const AUTOMATIC_DEVICE =
  createDeviceOptions({ manualExposure: null, supportsManualWhiteBalance: false, supportsManualFocus: false })

/** Returns the values that the device's camera service has applied, not those in its store. */
export const pickSettings = (device, ...keys) => keys.map((key) => device.services.camera.state.settings[key])

export const listNoticeTitles = (device) => device.select(selectNotices).map((notice) => getCodeText(notice).title)

export async function createControlRig (context, options) {
  const rig = await createRecordingRig(context, { hostRole: 'lead', ...options })
  await rig.time.advanceClock(1000)

  return {
    ...rig,
    /** Runs an action of the host's `cameraControl` to its end. */
    runAction: (name, ...args) =>
      rig.time.advanceUntilSettled(rig.host.controllers.cameraControl[name](...args), { timeoutMs: 30_000 })
  }
}
