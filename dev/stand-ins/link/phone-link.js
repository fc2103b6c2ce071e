// A simulated phone's `link` service, following its radio controls.

import { DEFAULT_LINK_CONDITIONS, RELAY_PATH } from '#dev/relay/relay-protocol.js'

import { createRelayLink } from './relay-link.js'

const CONTROL_NAMES = Object.keys(DEFAULT_LINK_CONDITIONS)

export function createPhoneLink ({ clock, controls }) {
  const openSocket = () => new WebSocket(`ws://${location.host}${RELAY_PATH}`)
  const link = createRelayLink({ openSocket, clock, conditions: controls.getValues(CONTROL_NAMES) })
  controls.onValuesChange(CONTROL_NAMES, link.updateConditions)
  return link
}
