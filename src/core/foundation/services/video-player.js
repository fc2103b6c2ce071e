/**
 * The `videoPlayer` service. Players share no clock, so the caller steers each one.
 *
 * @typedef {object} VideoPlayer
 * @property {(props: PlayerProps) => unknown} Player A component that covers its parent and shows one file, muted and
 *   scaled to fit. It starts paused.
 * @property {(props: { uri: string, onError: (cause: unknown) => void }) => unknown} FilePlayer A component that covers
 *   its parent and plays one file with sound and the system's controls. Not for use while the camera is open.
 *
 * @typedef {object} PlayerProps
 * @property {string} uri From `mediaStore.openUri`; constant while the component is mounted.
 * @property {boolean} isVisible A hidden player keeps decoding.
 * @property {(handle: PlayerHandle) => void} onLoad Called once the file can seek.
 * @property {(cause: unknown) => void} onError The file cannot be opened or decoded.
 *
 * @typedef {object} PlayerHandle Its methods have no effect after the component unmounts.
 * @property {(frame: number, fps: number) => Promise<void>} seekToFrame Resolves once exactly that frame is showing.
 *   One seek runs at a time.
 * @property {(rate: number) => void} setRate 1 is normal speed, and 0 pauses.
 * @property {() => Promise<number>} getPositionUs
 */

export {}
