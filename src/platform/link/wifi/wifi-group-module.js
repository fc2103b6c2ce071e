// Wi-Fi Direct groups and the local-only hotspot.

export const WIFI_GROUP_MODULE = {
  name: 'TallycutWifiGroup',
  platforms: ['android'],
  methods: {
    // These two resolve when the request is accepted, seconds before the group has formed.
    createGroup: ['ssid', 'passphrase', 'is5Ghz'],
    joinGroup: ['ssid', 'passphrase'],
    // These two resolve with null until a group has formed.
    getGroupOwnerAddress: [],
    getGroupSsid: [],
    // Resolves with the { ssid, passphrase } that the system chose.
    startHotspot: [],
    // Ends the group, a pending join and the hotspot, whichever exist. Resolves when the group's removal begins.
    removeGroup: []
  }
}
