import assert from 'node:assert/strict'
import { test } from 'node:test'

import { sumValues } from '#core/foundation/common/numbers.js'
import { CONTRAST_RANGES_DB, deliverLevels, DELIVERY_MODELS, generateRoomLevels } from '#test/support/room-levels.js'
import { measureSpeakerAccuracy } from '#test/support/speaker-accuracy.js'

// The detector's constants were chosen on seeds 1 to 24.
const UNTUNED_SEEDS = Array.from({ length: 10 }, (_, index) => 101 + index)

for (const placement of Object.keys(CONTRAST_RANGES_DB)) {
  for (const speakerCount of [2, 3, 4]) {
    test(`Auto shows the speaker at least 90% of the time: ${placement}, ${speakerCount} speakers`, (context) => {
      const rooms = UNTUNED_SEEDS.map((seed) =>
        ({ seed, samples: generateRoomLevels({ seed, placement, speakerCount, durationMs: 180_000 }) }))

      for (const delivery of Object.keys(DELIVERY_MODELS)) {
        const accuracy = sumValues(rooms, ({ seed, samples }) =>
          measureSpeakerAccuracy(deliverLevels(samples, { seed, delivery }))) / rooms.length
        context.diagnostic(`${delivery} levels: ${accuracy.toFixed(3)}`)
        assert.ok(accuracy >= 0.9, `accuracy ${accuracy} with ${delivery} levels`)
      }
    })
  }
}
