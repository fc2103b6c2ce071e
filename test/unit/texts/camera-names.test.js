import assert from 'node:assert/strict'
import { test } from 'node:test'

import { abbreviateName } from '#views/texts/camera-names.js'

// The width of ten characters, in dp.
const WIDTH = 78

test('names that would be truncated to the same text keep the part that differs', () => {
  const cases = [
    [['Interview host', 'Interview guest', 'Wide angle lens'], ['…host', '…guest', 'Wide angle lens']],
    [['Stagecamera01', 'Stagecamera02'], ['…1', '…2']],
    [['Interview host', 'Interview host 2'], ['…host', '…2']],
    [['Phone 1', 'Phone 2'], ['Phone 1', 'Phone 2']],
    [['Interview host', 'Interview host'], ['Interview host', 'Interview host']]
  ]
  for (const [names, expectedNames] of cases) {
    assert.deepEqual(names.map((name) => abbreviateName({ name, names, width: WIDTH })), expectedNames)
  }
})
