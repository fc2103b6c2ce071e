// The radios and the Wi-Fi route. `name` is the affected device, or null for this one.

const getDeviceName = (name) => name ?? 'this device'
const BLUETOOTH_NOTE = 'Roll and Cut still work over Bluetooth.'

export const ROUTE_TEXTS = {
  'link/advertise-failed': {
    title: 'Other phones can’t see this device',
    message: 'Turn Bluetooth off and on again.'
  },
  'link/discovery-failed': {
    title: 'Can’t search for nearby phones',
    message: 'Turn Bluetooth off and on again.'
  },
  'link/location-off': {
    title: 'Location is off',
    message: 'This version of Android finds nearby phones only with Location on. Tallycut never reads your position.'
  },

  'route/connecting': ({ name }) => ({
    title: `Connecting ${getDeviceName(name)} over Wi-Fi…`,
    message: `This can take 20 seconds. ${BLUETOOTH_NOTE}`,
    tone: 'info'
  }),
  'route/joining': ({ name }) => ({
    title: 'Joining the shoot’s Wi-Fi…',
    message: `If ${getDeviceName(name)} asks to join a network, accept.`,
    tone: 'info'
  }),
  'route/after-take': ({ name }) => ({
    title: `Wi-Fi for ${getDeviceName(name)} starts after this take`,
    message: `Changing network now would interrupt the other cameras. ${BLUETOOTH_NOTE}`,
    tone: 'info'
  }),
  'route/wifi-off': ({ name }) => ({
    title: `Turn on Wi-Fi on ${getDeviceName(name)}`,
    message: 'Previews, sound and copies need Wi-Fi switched on. No network is needed.',
    tone: 'warning'
  }),
  'route/host-wifi-off': {
    title: 'Turn on Wi-Fi on the Lead or Deck',
    message: 'Previews, sound and copies need Wi-Fi switched on and allowed there. No network is needed.',
    tone: 'warning'
  },
  'route/wifi-denied': ({ name }) => ({
    title: `Tallycut may not use Wi-Fi on ${getDeviceName(name)}`,
    message: 'Allow Nearby devices in its settings, or precise Location on Android 12 and earlier.',
    tone: 'warning',
    hasSettingsLink: !name
  }),
  'route/local-network-denied': ({ name }) => ({
    title: `Allow Local Network on ${getDeviceName(name)}`,
    message: `Switch on Local Network for Tallycut in Settings, and turn off any VPN. ${BLUETOOTH_NOTE}`,
    tone: 'warning',
    hasSettingsLink: !name
  }),
  'route/host-local-network-denied': {
    title: 'Allow Local Network on the Lead or Deck',
    message: `Switch on Local Network for Tallycut in Settings there. ${BLUETOOTH_NOTE}`,
    tone: 'warning'
  },
  'route/connect-failed': ({ name, isForwarded }) => ({
    title: `Wi-Fi isn’t getting through to ${getDeviceName(name)}`,
    message: 'Move closer. On both devices, turn off any VPN and allow Local Network for Tallycut in Settings. ' +
      (isForwarded ? 'If that doesn’t help, run the shoot from an Android device.' : BLUETOOTH_NOTE),
    tone: 'warning',
    hasSettingsLink: true
  }),
  'route/listen-failed': {
    title: 'Other phones can’t reach this device over Wi-Fi',
    message: 'Allow Local Network for Tallycut in Settings, and turn off any VPN.',
    tone: 'warning',
    hasSettingsLink: true
  },
  'route/join-failed': ({ name, ssid, passphrase }) => ({
    title: `The shoot’s Wi-Fi wasn’t joined on ${getDeviceName(name)}`,
    message: `Move closer, or join “${ssid}” in its Wi-Fi settings with the password ${passphrase}.`,
    tone: 'warning'
  }),
  'route/group-failed': ({ name }) => ({
    title: `Can’t start the shoot’s Wi-Fi on ${getDeviceName(name)}`,
    message: 'Turn off its hotspot and screen casting. On Android 12 and earlier, turn on Location.',
    tone: 'warning'
  }),
  'route/unavailable': {
    title: 'These devices can’t make their own Wi-Fi',
    message: `Join them all to the same Wi-Fi network. ${BLUETOOTH_NOTE}`,
    tone: 'warning'
  }
}
