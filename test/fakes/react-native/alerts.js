// The system alert behind React Native's `Alert`, as Libraries/Alert/Alert.js calls it on each platform.

const DIALOG_BUTTON_KEYS = { buttonPositive: -1, buttonNegative: -2, buttonNeutral: -3 }

export function createAlerts () {
  let callbacksByLabel = new Map()

  function showIosAlert ({ buttons }, callback) {
    const entries = buttons.flatMap(Object.entries).map(([key, label]) => [label, () => callback(key)])
    callbacksByLabel = new Map(entries)
  }

  function showAndroidAlert (config, onError, onAction) {
    const entries = Object.entries(DIALOG_BUTTON_KEYS).map(([name, key]) =>
      [config[name], () => onAction('buttonClicked', key)])
    callbacksByLabel = new Map(entries)
  }

  return {
    hasButton: (label) => callbacksByLabel.has(label),
    pressButton (label) {
      callbacksByLabel.get(label)()
      callbacksByLabel = new Map()
    },

    install (host) {
      if (host.device.platform === 'ios') return host.registerModule('AlertManager', { alertWithArgs: showIosAlert })
      const getConstants = () => ({ buttonClicked: 'buttonClicked', dismissed: 'dismissed', ...DIALOG_BUTTON_KEYS })
      host.registerModule('DialogManagerAndroid', { getConstants, showAlert: showAndroidAlert })
    }
  }
}
