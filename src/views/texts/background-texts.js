// The notification that Android shows while the app may run with the screen off. A locked screen shows it too, so it
// names no device and no take.

const OPEN_HINT = 'Open Tallycut to see why.'
const CONTINUES_HINT = 'It goes on with the screen off.'

const ROLLING_TEXTS = {
  recording: ['Recording', CONTINUES_HINT],
  starting: ['Starting to record', CONTINUES_HINT],
  unknown: ['The host is out of range', 'The take may still be rolling. Move closer.']
}
const CONNECTED_TEXTS = {
  ready: ['Ready to record', 'This phone stays in the shoot with the screen off.'],
  starting: ['Getting ready', 'This phone stays in the shoot with the screen off.']
}

const TEXTS_BY_KIND = {
  rolling: ({ cameraState }) => ROLLING_TEXTS[cameraState] ?? ['Not recording', OPEN_HINT],
  connected: ({ cameraState }) => CONNECTED_TEXTS[cameraState] ?? ['Not ready to record', OPEN_HINT],
  disconnected: () => ['No other phone is connected', 'The shoot is still open on this one.'],
  saving: () => ['Saving the recording', CONTINUES_HINT],
  sending: () => ['Sending a copy', 'Stay near the host.'],
  receiving: () => ['Receiving copies', 'Keep the cameras nearby.'],
  transcoding: () => ['Making a copy to edit', CONTINUES_HINT],
  exporting: ({ percent }) => [`Exporting · ${percent}%`, CONTINUES_HINT],
  desktop: () => ['Connected to a computer', 'Imports go on with the screen off.'],
  finishing: () => ['Finishing', 'Nothing is being recorded.']
}

/** `status` is a result of `selectBackgroundStatus`. */
export function getBackgroundText (status) {
  const [title, body] = TEXTS_BY_KIND[status.kind](status)
  return { title, body }
}
