const CONNECTION_LABELS = { usb: 'Connected by cable', wifi: 'Connected over the network' }

export const formatDesktopConnection = (transport) => CONNECTION_LABELS[transport] ?? 'Not connected'

export const DESKTOP_TEXTS = {
  'desktop/local-network-denied': {
    title: 'Computers cannot find this device',
    message: 'Allow Local Network for Tallycut in the system settings, or type its address on the computer.',
    tone: 'warning',
    hasSettingsLink: true
  },
  'desktop/listen-failed': {
    title: 'Computers cannot reach this device',
    message: 'Allow Local Network for Tallycut in the system settings. Tallycut keeps trying.',
    hasSettingsLink: true
  }
}
