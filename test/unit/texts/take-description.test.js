import assert from 'node:assert/strict'
import { test } from 'node:test'

import { describeStatus } from '#views/components/takes/take-description.js'

test('the percentage of a receiving take leaves out a skipped camera, as its time left does', () => {
  const transfer = { cameras: [{ fraction: 0.9, isSkipped: false }, { fraction: 0, isSkipped: true }], secondsLeft: 2 }

  assert.equal(describeStatus({ status: 'receiving' }, transfer).text, 'Receiving · 90% · 2 s left')
})
