// Shared by the tests of the phone's camera adapter.

import { test } from 'node:test'

import { runOnScriptedPhone } from '#test/fakes/vision-camera/scripted-phone.js'
import { createContractRig } from '#test/support/camera-contract/contract-rig.js'

export const PREVIEW_OPTIONS = { maxEdgePx: 320, fps: 15, quality: 0.6 }

export const listEventTypes = ({ events }) => events.map(({ type }) => type)

/** `body` receives the contract's rig, plus `phone` and `captureModule`. */
export function testOnPhone (platform, name, body, options) {
  test(`${platform}: ${name}`, () => runOnScriptedPhone(platform, (device) => {
    const rig = createContractRig(device)
    return body(rig).finally(rig.dispose)
  }, options))
}
