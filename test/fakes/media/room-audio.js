// What a microphone hears: a steady tone that names its camera, and beeps that all cameras hear at the same true times.
// A beep's pitch names its index, modulo BEEP_PITCH_COUNT.

export const TONE_AMPLITUDE = 0.1
export const BEEP_AMPLITUDE = 0.2
export const BEEP_INTERVAL_SECONDS = 0.25
export const BEEP_DURATION_SECONDS = 0.02
export const BEEP_PITCH_COUNT = 16

export const getToneHz = (cameraNumber) => 110 * (cameraNumber + 1)
export const getBeepHz = (beepIndex) => 3000 + 200 * (beepIndex % BEEP_PITCH_COUNT)

/** Returns mono samples. */
export function renderRoomAudio ({ cameraNumber, startTrueUs, sampleRateHz, sampleCount }) {
  return new Int16Array(sampleCount).map((_, index) => {
    const trueSeconds = startTrueUs / 1e6 + index / sampleRateHz
    const beepIndex = Math.floor(trueSeconds / BEEP_INTERVAL_SECONDS)
    const beepSeconds = trueSeconds - beepIndex * BEEP_INTERVAL_SECONDS
    const beep = beepSeconds < BEEP_DURATION_SECONDS ? Math.sin(2 * Math.PI * getBeepHz(beepIndex) * beepSeconds) : 0
    return 32767 *
      (TONE_AMPLITUDE * Math.sin(2 * Math.PI * getToneHz(cameraNumber) * trueSeconds) + BEEP_AMPLITUDE * beep)
  })
}
