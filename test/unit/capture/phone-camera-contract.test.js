import { test } from 'node:test'

import { runOnScriptedPhone } from '#test/fakes/vision-camera/scripted-phone.js'
import { CAMERA_CASE_NAMES, runCameraCase } from '#test/support/camera-contract/camera-contract.js'

for (const platform of ['ios', 'android']) {
  for (const name of CAMERA_CASE_NAMES) {
    test(`${platform} camera: ${name}`, () => runOnScriptedPhone(platform, (device) => runCameraCase(name, device)))
  }
}
