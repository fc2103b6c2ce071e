// Turns the problem that a camera reports into the reason why it does not record.

const RESOURCE_REASONS_BY_CODE = {
  'recordings/storage-full': 'storageFull',
  'recordings/drive-missing': 'driveRemoved',
  'recordings/battery-empty': 'batteryEmpty'
}

const REASONS_BY_CODE = new Map(Object.entries({
  ...RESOURCE_REASONS_BY_CODE,
  'storage/full': 'storageFull',
  'storage/drive-missing': 'driveRemoved',
  'camera/permission-denied': 'cameraDenied',
  'camera/microphone-denied': 'microphoneDenied',
  'camera/unavailable': 'unavailable',
  'camera/interrupted': 'unavailable',
  'camera/stalled': 'stalled'
}))

// The `problemReason` values of camera service events that are more specific than their `problemCode`.
const EVENT_REASONS = ['background', 'inUse', 'overheated', 'storageFull', 'driveRemoved']

export const RESOURCE_REASONS = Object.values(RESOURCE_REASONS_BY_CODE)

/** With these the camera and the microphone deliver nothing, not even a preview. */
export const CAPTURE_REASONS = ['background', 'inUse', 'overheated', 'cameraDenied', 'microphoneDenied', 'unavailable']

/** A problem that this release does not know is `failed`. */
export const getFaultReason = ({ problemCode, problemReason }) =>
  EVENT_REASONS.includes(problemReason) ? problemReason : REASONS_BY_CODE.get(problemCode) ?? 'failed'

/** A camera whose test write failed keeps `isReady`, so that Roll still tries it. */
export const isExpectedToRecord = ({ isReady, problemCode }) => isReady && problemCode !== 'storage/write-failed'
