import { after, before, test } from 'node:test'

import { CAMERA_CASE_NAMES } from '#test/support/camera-contract/camera-contract.js'

import { openSimulator } from './support/simulator.js'

const CONTRACT_URL = '/test/support/camera-contract/camera-contract.js'

let simulator

before(async () => {
  simulator = await openSimulator({ phones: [{ cameraProfile: 'highEnd', hasLiveProxy: true, maxLiveFps: 15 }] })
})
after(() => simulator.close())

async function runCaseInPhone ({ runtime }, { name, contractUrl }) {
  const { runCameraCase } = await import(contractUrl)
  const setControls = (values) => window.parent.simulator.actions.setControls({ phoneNumber: 1, values })
  await runCameraCase(name, { ...runtime.services, setControls })
}

for (const name of CAMERA_CASE_NAMES) {
  test(`stand-in camera: ${name}`, () =>
    simulator.phones[0].evaluateApp(runCaseInPhone, { name, contractUrl: CONTRACT_URL }))
}
