// The path of every library's permission request on Android. Two rules make concurrent requests fail:
// - The activity answers a request that is made during another at once, with no results (react-native-vision-camera's
//   pull request 4168).
// - React Native keeps only the newest listener, and while paused only the newest result (ReactActivityDelegate.java,
//   `requestPermissions` and `onRequestPermissionsResult`).

/** `showDialog(names, onAnswer)` calls `onAnswer` with the granted names. */
export function createAndroidPermissionRequests ({ activity, showDialog }) {
  const reactNativeCallbacks = new Map()
  let requestCount = 0
  let isDialogOpen = false
  let currentListener = null
  let deferredResult = null

  function deliverResult (result) {
    if (activity.getState() !== 'active') deferredResult = result
    else if (currentListener?.(result)) currentListener = null
  }

  function startRequest (names, listener) {
    const requestCode = requestCount
    currentListener = listener
    if (isDialogOpen) return deliverResult({ requestCode, grantedNames: [] })
    isDialogOpen = true
    showDialog(names, (grantedNames) => {
      isDialogOpen = false
      deliverResult({ requestCode, grantedNames })
    })
  }

  /** The listener serves the requests in `callbacks`, and asks to be removed once it has served them all. */
  const requestPermissions = (names, callbacks) => new Promise((resolve) => {
    callbacks.set(++requestCount, resolve)
    startRequest(names, ({ requestCode, grantedNames }) => {
      callbacks.get(requestCode)?.(grantedNames)
      callbacks.delete(requestCode)
      return callbacks.size === 0
    })
  })

  activity.subscribe(() => {
    const result = deferredResult
    deferredResult = null
    if (result) deliverResult(result)
  })

  // Both resolve with the granted names.
  return {
    /** PermissionsModule.kt is one listener for all its requests. */
    requestFromReactNative: (names) => requestPermissions(names, reactNativeCallbacks),
    /** vision-camera and notifee listen for one request (ReactApplicationContext+permissions.kt). */
    requestFromLibrary: (names) => requestPermissions(names, new Map())
  }
}
