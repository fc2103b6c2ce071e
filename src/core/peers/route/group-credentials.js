// The name and passphrase of a Wi-Fi Direct group. Android requires `DIRECT-` and two letters or digits at the start.

import { encodeHex } from '#core/foundation/common/bytes.js'

const SSID_SUFFIX = '-Tallycut'

export function createGroupCredentials (crypto) {
  const createHex = (byteCount) => encodeHex(crypto.getRandomBytes(byteCount))
  return { ssid: `DIRECT-${createHex(2)}${SSID_SUFFIX}`, passphrase: createHex(6) }
}

export const isAppGroupSsid = (ssid) => ssid.endsWith(SSID_SUFFIX)
