/**
 * The `logger` service. It writes to the device's own log; nothing is uploaded.
 *
 * @typedef {object} Logger
 * @property {(message: string, error?: unknown) => void} warn An expected fault, such as a dropped connection.
 * @property {(message: string, error?: unknown) => void} error A defect in the app.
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
 * @property {() => Promise<void>} openAppSettings Opens this app's page in the system settings.
 * @property {(isEnabled: boolean) => void} setKeepAwake Keeps the screen on.
 */

export {}
