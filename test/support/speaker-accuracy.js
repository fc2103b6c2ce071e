import { createSpeakerDetector } from '#core/realtime/auto-switch/speaker-detector.js'

const MIN_SHOT_SAMPLE_COUNT = 20

/**
 * Cuts `samples`, each `{ expectedSlot, levels }`, as Auto does by default. Returns the share of those with an
 * `expectedSlot` in which the edit shows it.
 */
export function measureSpeakerAccuracy (samples) {
  const detector = createSpeakerDetector()
  const shownSlots = []
  let earliestIndex = MIN_SHOT_SAMPLE_COUNT

  samples.forEach(({ levels }, index) => {
    shownSlots.push(shownSlots.at(-1) ?? 1)
    const { slots, onsetSampleCount } = detector.addSample(levels)
    if (slots.length !== 1 || slots[0] === shownSlots[index] || index < earliestIndex) return
    const switchIndex = Math.max(earliestIndex, index - onsetSampleCount)
    shownSlots.fill(slots[0], switchIndex)
    earliestIndex = switchIndex + MIN_SHOT_SAMPLE_COUNT
  })
  return samples.filter(({ expectedSlot }, index) => expectedSlot === shownSlots[index]).length /
    samples.filter(({ expectedSlot }) => expectedSlot).length
}
