import assert from 'node:assert/strict'
import { test } from 'node:test'

import { controls, defineFaultTest, FAULTS } from './fault-runner.js'
import { CONTROL_FAULTS } from './simulator-faults.js'

test('every control of the simulator is listed as a fault or as none', () => {
  assert.deepEqual(Object.keys(CONTROL_FAULTS).sort(), controls.map(({ name }) => name).sort())
  for (const { name } of controls) {
    const faultValues = FAULTS.filter((fault) => fault.name === name).map(({ value }) => String(value))
    const effectValues = Object.keys(CONTROL_FAULTS[name]?.effects ?? {})
    assert.deepEqual(effectValues.filter((value) => !faultValues.includes(value)), [])
  }
})

// test/long/integration/simulator-faults.test.js has the other roles.
defineFaultTest('solo')
