// The full-quality copies of a Recording outside the app. A copy is `{ location }`, with a `deviceId` for a desktop.

export const COPY_LOCATIONS = ['desktop', 'photoLibrary', 'files']

/** Returns the Recording fields that change when `copy` is made, or is found to be gone. */
export function buildCopyChanges ({ copies = [] }, copy, isStored) {
  const otherCopies =
    copies.filter(({ location, deviceId }) => location !== copy.location || deviceId !== copy.deviceId)
  const nextCopies = isStored ? [...otherCopies, copy] : otherCopies
  return { copies: nextCopies, hasCopy: nextCopies.length > 0 }
}

/** Format version 1 stored only `hasCopy`, so the location of such a copy is `unknown`. */
export const listCopyLocations = ({ copies, hasCopy }) =>
  copies?.map(({ location }) => location) ?? (hasCopy ? ['unknown'] : [])

/** True if a desktop verified its copy, and has not reported since that it is gone. */
export const isRecordingImported = (recording) => listCopyLocations(recording).includes('desktop')
