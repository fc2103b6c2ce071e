// Real speech in modelled rooms.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { measureSpeakerAccuracy } from '#test/support/speaker-accuracy.js'

import { resolveExternalPath } from './external-data.js'

for (const placement of ['table', 'tripod']) {
  for (const [gainDb, lagIntervals] of [[0, 0], [6, 3], [-6, 1]]) {
    test(`Auto reaches 90%: ${placement}, with slot 2 at ${gainDb} dB and ${lagIntervals * 100} ms late`, (context) => {
      const rows = readFileSync(resolveExternalPath('speaker-levels', `${placement}.csv`), 'utf8')
        .trim().split('\n').slice(1).map((line) => line.split(',').map(Number))
      const accuracy = measureSpeakerAccuracy(rows.map(([, expectedSlot, rmsDbfs], index) => ({
        expectedSlot,
        levels: [{ slot: 1, rmsDbfs }, { slot: 2, rmsDbfs: rows[Math.max(0, index - lagIntervals)][3] + gainDb }]
      })))

      context.diagnostic(`accuracy ${accuracy.toFixed(3)}`)
      assert.ok(accuracy >= 0.9, `accuracy ${accuracy}`)
    })
  }
}
