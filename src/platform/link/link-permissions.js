// Android's runtime permissions for each radio. iOS prompts by itself on first use, and reports through the radios.
// A `targetSdk` of 37 also requires ACCESS_LOCAL_NETWORK here.

function listPermissionNames ({ OS: platform, Version: apiLevel }) {
  if (platform !== 'android') return { bluetooth: [], wifi: [] }
  // Android 12 ignores a request for precise location that comes without approximate location.
  const locationNames = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']
  return {
    bluetooth: apiLevel >= 31 ? ['BLUETOOTH_SCAN', 'BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT'] : locationNames,
    wifi: apiLevel >= 33 ? ['NEARBY_WIFI_DEVICES'] : locationNames
  }
}

export function createLinkPermissions ({ reactNative: { Platform, PermissionsAndroid }, permissionQueue }) {
  const permissionNames = listPermissionNames(Platform)
  const listPermissions = (radio) => permissionNames[radio].map((name) => PermissionsAndroid.PERMISSIONS[name])

  return {
    async isGranted (radio) {
      const checks = listPermissions(radio).map((permission) => PermissionsAndroid.check(permission))
      return (await Promise.all(checks)).every(Boolean)
    },

    async requestPermissions () {
      const permissions = [...new Set([...listPermissions('bluetooth'), ...listPermissions('wifi')])]
      if (permissions.length === 0) return
      await permissionQueue.enqueueTask(() => PermissionsAndroid.requestMultiple(permissions))
    }
  }
}
