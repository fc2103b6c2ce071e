import { RunningTimecode } from '#views/components/live/running-timecode.jsx'

/** The bottom bar of the Camera screen, and of the Lead with its switcher hidden. */
export function CameraBar () {
  return <RunningTimecode />
}
