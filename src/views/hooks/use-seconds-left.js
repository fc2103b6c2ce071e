import { usePolledValue } from './use-polled-value.js'

const POLL_INTERVAL_MS = 50

/** The whole seconds until `endUs`, rounded up. It is 0 afterwards, and while `getNowUs` returns null. */
export const useSecondsLeft = (endUs, getNowUs) =>
  usePolledValue(() => Math.max(0, Math.ceil((endUs - (getNowUs() ?? endUs)) / 1e6)), POLL_INTERVAL_MS)
