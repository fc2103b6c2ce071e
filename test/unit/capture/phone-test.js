// Declares a test of the phone adapter. Its body receives the contract's rig, plus `phone` and `captureModule`.

import { test } from 'node:test'

import { runOnScriptedPhone } from '#test/fakes/vision-camera/scripted-phone.js'
import { createContractRig } from '#test/support/camera-contract/contract-rig.js'

export function testOnPhone (platform, name, body, options) {
  test(`${platform}: ${name}`, () => runOnScriptedPhone(platform, (device) => {
    const rig = createContractRig(device)
    return body(rig).finally(rig.dispose)
  }, options))
}
