// The contract in src/core/foundation/services/camera.js as cases. The phone adapter and the simulator's stand-in both
// run them.

import { createContractRig } from './contract-rig.js'
import { CONTROL_CASES } from './control-cases.js'
import { OUTPUT_CASES } from './output-cases.js'
import { RECORDING_CASES } from './recording-cases.js'
import { SETTINGS_CASES } from './settings-cases.js'

const CASES = { ...SETTINGS_CASES, ...CONTROL_CASES, ...RECORDING_CASES, ...OUTPUT_CASES }
const INITIAL_CONTROLS = {
  isLandscape: true,
  isCameraInUse: false,
  hasUsbMicrophone: false,
  isDriveMounted: false,
  freeBytes: 64e9,
  deniedPermission: null
}

export const CAMERA_CASE_NAMES = Object.keys(CASES)

/** Leaves the camera closed. `device` is the argument of `createContractRig`. */
export async function runCameraCase (name, device) {
  device.setControls(INITIAL_CONTROLS)
  const rig = createContractRig(device)
  await CASES[name](rig).finally(rig.dispose)
}
