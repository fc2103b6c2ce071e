// How each simulated phone departs from the scene's true time. The values are fixed, so that runs are repeatable.

const SKEWS_PPM = [12, -38, 47, -21, 30, -9, 41, -45]
const START_DELAYS_MS = [0, 130, 270, 410, 60, 200, 340, 480]

export const getPhoneTiming = (phoneNumber) => ({
  offsetUs: phoneNumber * 7_919_123_457,
  skewPpm: SKEWS_PPM[phoneNumber - 1],
  startDelayUs: START_DELAYS_MS[phoneNumber - 1] * 1000,
  // Sensors are not genlocked, so each exposes its frames at its own phase.
  framePhaseUs: phoneNumber * 7300
})
