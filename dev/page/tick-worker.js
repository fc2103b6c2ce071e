// Posts a tick at a fixed interval, also while the tab is hidden.

const TICK_INTERVAL_MS = 50

setInterval(() => postMessage(null), TICK_INTERVAL_MS)
