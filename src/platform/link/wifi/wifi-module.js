// The state of Wi-Fi, and joining an access point as an ordinary station.

export const WIFI_MODULE = {
  name: 'TallycutWifi',
  platforms: ['ios', 'android'],
  methods: {
    // Resolves with a NetworkInfo (core/foundation/services/link.js).
    getNetworkInfo: [],
    // Shows a system prompt. Rejects with `link/join-denied` when the user declines it on iOS.
    joinNetwork: ['ssid', 'passphrase'],
    leaveNetwork: []
  }
}
