/**
 * The `deviceStatus` service: battery and heat.
 *
 * @typedef {object} DeviceStatus
 * @property {() => Promise<Status>} getStatus
 * @property {(listener: (status: Status) => void) => () => void} onStatusChange
 *
 * @typedef {object} Status
 * @property {number | null} batteryPct An integer from 0 to 100, or null if it is unknown.
 * @property {boolean} isCharging
 * @property {'nominal' | 'fair' | 'serious' | 'critical'} thermalState
 */

export {}
