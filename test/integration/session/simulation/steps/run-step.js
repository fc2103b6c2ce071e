// A step is plain data, `{ type, phone, peer, delayMs, ...arguments }`, with each phone given by its index. It does
// nothing where a user could not take it, so any subsequence of a shoot is a valid shoot.

import { isAwake } from '../simulated-phone.js'
import { DEVICE_STEPS } from './device-steps.js'
import { PEER_STEPS } from './peer-steps.js'
import { RECORD_STEPS } from './record-steps.js'
import { ROLE_STEPS } from './role-steps.js'
import { TAKE_STEPS } from './take-steps.js'
import { VAULT_STEPS } from './vault-steps.js'

const APP_STEPS = { ...ROLE_STEPS, ...TAKE_STEPS, ...VAULT_STEPS, ...PEER_STEPS }
const STEPS = { ...APP_STEPS, ...DEVICE_STEPS, ...RECORD_STEPS }

export async function runStep (simulation, { type, delayMs = 0, ...options }) {
  for (const name of ['phone', 'peer'].filter((key) => key in options)) {
    options[name] = await simulation.getPhone(options[name])
  }
  if (!(type in APP_STEPS) || isAwake(options.phone)) await STEPS[type](simulation, options)
  await simulation.time.advanceClock(delayMs)
  simulation.monitor.finishStep()
}
