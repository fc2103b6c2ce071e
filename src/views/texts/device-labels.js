// How a device is named on screen.

export const KIND_LABELS = { phone: 'Phone', tablet: 'Tablet', watch: 'Watch', desktop: 'Computer' }
export const ROLE_LABELS = {
  lead: 'Lead Camera',
  deck: 'Deck',
  camera: 'Camera',
  remote: 'Remote',
  desktop: 'Computer'
}

/** Quotes a name for use in a sentence. The isolate marks keep a right-to-left name from reordering the sentence. */
export const quoteName = (name) => `“\u2068${name}\u2069”`

/** Tells devices with the same name apart. It is too short to prove an identity. */
export const formatShortId = (deviceId) => `ID\u00a0${deviceId.slice(0, 4).toUpperCase()}`

/** For the row of a nearby device that shares no protocol version with this one. */
export const formatUpdateHint = ({ isPeerNewer }) =>
  isPeerNewer ? 'Newer Tallycut: update this device' : 'Older Tallycut: update it first'
