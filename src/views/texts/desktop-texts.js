const CONNECTION_LABELS = { usb: 'Connected by cable', wifi: 'Connected over the network' }

export const formatDesktopConnection = (transport) => CONNECTION_LABELS[transport] ?? 'Not connected'

export const DESKTOP_TEXTS = {
  'desktop/listen-failed': {
    title: 'Computers cannot reach this device',
    message: 'Allow Local Network for Tallycut in the system settings. Tallycut keeps trying.',
    hasSettingsLink: true
  }
}
