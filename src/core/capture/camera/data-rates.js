// Nominal data rates, for estimates of storage and transfer size.

export const PROXY_BYTES_PER_SECOND = 8e6 / 8
/**
 * The encoder settings of live proxies, transcoded proxies and exports. They are shared so that an export can copy a
 * proxy's frames without encoding them again.
 */
export const PROXY_ENCODING = { bitsPerSecond: 8 * PROXY_BYTES_PER_SECOND, keyFrameIntervalSeconds: 1 }

// At 1080p and 30 fps.
const MEGABITS_PER_SECOND_BY_CODEC = {
  HEVC: 12,
  ProRes422Proxy: 45,
  ProRes422LT: 102,
  ProRes422: 147,
  ProRes422HQ: 220,
  ProRes4444: 330,
  ProRes4444XQ: 495
}

export const estimateRecordingBytesPerSecond = ({ resolution, fps, codec }) =>
  MEGABITS_PER_SECOND_BY_CODEC[codec] * 1e6 / 8 * (resolution === '4K' ? 4 : 1) * fps / 30

/** A measured rate applies to all settings with the same key. */
export const getRateKey = ({ resolution, fps, colour, codec }) => [resolution, fps, colour, codec].join(' ')

export const estimateProxyBytes = (durationMs) => Math.ceil(durationMs / 1000 * PROXY_BYTES_PER_SECOND)
