// Each simulated phone's clock offset, skew and camera start delay. The values are fixed, so that runs are repeatable.

const SKEWS_PPM = [12, -38, 47, -21, 30, -9, 41, -45]
const START_DELAYS_MS = [0, 130, 270, 410, 60, 200, 340, 480]

const formatHex = (value, digitCount) => value.toString(16).padStart(digitCount, '0')

/** `rebootSceneMs` is the scene time of the phone's last reboot, at which its local time was 0, or null. */
export const getPhoneTiming = (phoneNumber, rebootSceneMs) => ({
  bootId: `${formatHex(phoneNumber, 8)}-0000-4000-8000-${formatHex(rebootSceneMs ?? 0, 12)}`,
  offsetUs: rebootSceneMs === null
    ? phoneNumber * 7_919_123_457
    : -Math.floor(rebootSceneMs * 1000 * (1 + SKEWS_PPM[phoneNumber - 1] / 1e6)),
  skewPpm: SKEWS_PPM[phoneNumber - 1],
  startDelayUs: START_DELAYS_MS[phoneNumber - 1] * 1000,
  // Sensors are not genlocked, so each exposes its frames at its own phase.
  framePhaseUs: phoneNumber * 7300
})
