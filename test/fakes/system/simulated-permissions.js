// A phone's runtime permissions, shared by the fakes of every library that requests one, and the PermissionsAndroid
// module. A permission has Android's name without its prefix, or one of the aliases below, on both platforms.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createActivity } from '#test/fakes/react-native/activity.js'

import { createAndroidPermissionRequests } from './android-permission-requests.js'
import { showSystemDialog } from './system-dialog.js'

const ALIASES = { camera: 'CAMERA', microphone: 'RECORD_AUDIO', notifications: 'POST_NOTIFICATIONS' }

export const PERMISSION_DEFAULTS = { grantedPermissions: [], declinesPermissions: false, dialogDurationMs: 0 }

const normalizeName = (name) => ALIASES[name] ?? name.replace('android.permission.', '')

/** A test may change `settings` at any time. */
export function createSimulatedPermissions ({ platform, clock, settings = { ...PERMISSION_DEFAULTS } }) {
  const declinedNames = new Set()
  const deniedNames = new Set()
  const dialogs = []
  let activity, androidRequests, alertQueue

  const isGranted = (name) => settings.grantedPermissions.includes(normalizeName(name))
  const isDeclined = (name) => settings.declinesPermissions || [...declinedNames].map(normalizeName).includes(name)

  function getStatus (name) {
    if (isGranted(name)) return 'authorized'
    return deniedNames.has(normalizeName(name)) ? 'denied' : 'not-determined'
  }

  function setStatus (alias, status) {
    const name = normalizeName(alias)
    const otherNames = settings.grantedPermissions.filter((otherName) => otherName !== name)
    settings.grantedPermissions = status === 'authorized' ? [...otherNames, name] : otherNames
    if (status === 'denied') deniedNames.add(name)
    else deniedNames.delete(name)
  }

  function showDialog (names, onAnswer) {
    dialogs.push(names)
    return showSystemDialog({
      activity,
      clock,
      dialogDurationMs: settings.dialogDurationMs,
      onAnswer () {
        for (const name of names) if (!isGranted(name)) setStatus(name, isDeclined(name) ? 'denied' : 'authorized')
        onAnswer?.(names.filter(isGranted))
      }
    })
  }

  function startProcess (processActivity) {
    activity = processActivity
    androidRequests = createAndroidPermissionRequests({ activity, showDialog })
    alertQueue = createSerialQueue()
  }

  // PermissionsModule.kt starts no activity for permissions that are already granted.
  async function requestMultiplePermissions (permissions) {
    const names = permissions.map(normalizeName).filter((name) => !isGranted(name))
    const grantedNames = names.length > 0 ? await androidRequests.requestFromReactNative(names) : []
    const isDenied = (name) => names.includes(name) && !grantedNames.includes(name)
    return Object.fromEntries(permissions.map((name) => [name, isDenied(normalizeName(name)) ? 'denied' : 'granted']))
  }

  startProcess(createActivity())

  return {
    /** The permissions that the user declines when asked. */
    declinedNames,
    /** The names in each dialog that was shown. */
    dialogs,
    getStatus,
    isGranted,
    setStatus,

    /** A library's own request. Resolves with whether it was granted. iOS asks once, and queues its alerts. */
    async requestPermission (alias) {
      const name = normalizeName(alias)
      if (platform === 'android') return (await androidRequests.requestFromLibrary([name])).includes(name)
      if (getStatus(name) === 'not-determined') {
        await alertQueue.enqueueTask(() => getStatus(name) === 'not-determined' && showDialog([name]))
      }
      return isGranted(name)
    },

    install (host) {
      startProcess(host.activity)
      if (platform !== 'android') return
      host.registerModule('PermissionsAndroid', {
        checkPermission: async (permission) => isGranted(permission),
        requestPermission: async (permission) => (await requestMultiplePermissions([permission]))[permission],
        requestMultiplePermissions
      })
    }
  }
}
