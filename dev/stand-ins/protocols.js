// The protocols of other releases, so that simulated phones can differ as real ones do between updates.

import { PROTOCOL } from '#core/link/handshake/protocol.js'

const replaceVersion = (version) => ({ ...PROTOCOL, minVersion: version, maxVersion: version })

export const PROTOCOLS_BY_RELEASE = {
  current: PROTOCOL,
  basic: { ...PROTOCOL, capabilities: [] },
  older: replaceVersion(PROTOCOL.minVersion - 1),
  newer: replaceVersion(PROTOCOL.maxVersion + 1)
}
