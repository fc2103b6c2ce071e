/**
 * The `logger` service, made by `createLogger`. Its entries go to the diagnostics log; nothing is uploaded. That log
 * masks ids and long numbers in text, so a measurement belongs in `fields`.
 *
 * @typedef {object} Logger
 * @property {(message: string, fields?: Record<string, number | boolean | string | null>) => void} info An event, such
 *   as an applied format. Never called for each frame or packet.
 * @property {(message: string, error?: unknown) => void} warn An expected fault, such as a dropped connection.
 * @property {(message: string, error?: unknown) => void} error A defect in the app.
 * @property {(...values: string[]) => void} addSecrets Masks secrets whose form the app does not choose.
 * @property {(listener: (entry: { level: string, text: string }) => void) => () => void} onEntry Sets the only
 *   listener.
 */

/**
 * The `haptics` service.
 *
 * @typedef {object} Haptics
 * @property {(kind: 'selection' | 'impact' | 'success' | 'warning') => void} triggerFeedback
 */

/**
 * The `system` service: the app's relation to the operating system.
 *
 * @typedef {object} System
 * @property {() => { platform: 'ios' | 'android' | 'desktop', kind: 'phone' | 'tablet' | 'desktop', name: string }}
 *   getDeviceInfo `name` is the default device name.
 * @property {() => boolean} isInForeground
 * @property {(listener: (isInForeground: boolean) => void) => () => void} onForegroundChange
 * @property {() => boolean} supportsBackgroundTask True on Android.
 * @property {(task: { usesCamera: boolean, usesLink: boolean, text: { title: string, body: string } } | null) => void}
 *   setBackgroundTask Where supported, keeps the app running outside the foreground, under a notification with `text`.
 *   A task starts, or gains the camera, only once the app is in the foreground. `usesCamera` needs its permissions.
 * @property {() => boolean} isSuspended Outside the foreground without a running task: timers, the camera, codecs and
 *   the link can stop at any time.
 * @property {(listener: (isSuspended: boolean) => void) => () => void} onSuspensionChange
 * @property {() => Promise<void>} openAppSettings Opens this app's page in the system settings.
 * @property {(isEnabled: boolean) => void} setKeepAwake Keeps the screen on.
 * @property {(isLocked: boolean) => void} setOrientationLocked Holds every screen in the exact present orientation.
 * @property {(isPrivate: boolean) => void} setScreenPrivate Blanks the app in the app switcher. On Android it also
 *   blocks screenshots.
 */

export {}
