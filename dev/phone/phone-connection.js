// Gives a phone's iframe access to its controls and indicators in the simulator page's store. Its subscriptions end
// when the iframe unloads.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getDeviceKind, getDeviceName } from '#dev/device-models.js'
import { selectPhone } from '#dev/page/phone-selectors.js'

const ACTIVITY_DURATION_MS = 1500
const FAILURE_DURATION_MS = 8000

function createControls ({ store, getPhone, setValues, disposer }) {
  const getValue = (name) => getPhone().controls[name]
  const getValues = (names) => Object.fromEntries(names.map((name) => [name, getValue(name)]))

  function onValuesChange (names, listener) {
    const serializeValues = () => JSON.stringify(getValues(names))
    const unsubscribe = subscribeToSelector(store, serializeValues, () => listener(getValues(names)))
    disposer.add(unsubscribe)
    return unsubscribe
  }

  const onChange = (name, listener) => onValuesChange([name], (values) => listener(values[name]))

  return {
    getValue,
    getValues,
    onChange,
    onValuesChange,
    setValue: (name, value) => setValues({ [name]: value }),
    /** Calls `listener` with the current value, and with each later one. */
    subscribeToValue (name, listener) {
      listener(getValue(name))
      return onChange(name, listener)
    }
  }
}

export function connectPhone ({ simulator: { store, actions, sceneClock }, phoneNumber }) {
  const disposer = createDisposer()
  const findPhone = () => selectPhone(store.getState(), phoneNumber)
  const initialPhone = findPhone()
  const setIndicators = (values) => { actions.setIndicators({ phoneNumber, values }) }
  let activityTimer

  /** Shows `text` beside the phone's name for `durationMs`. */
  function showText (text, durationMs) {
    clearTimeout(activityTimer)
    setIndicators({ activity: text })
    activityTimer = setTimeout(setIndicators, durationMs, { activity: null })
  }

  window.addEventListener('pagehide', disposer.dispose)

  return {
    number: phoneNumber,
    model: initialPhone.model,
    kind: getDeviceKind(initialPhone),
    name: getDeviceName(initialPhone),
    controls: createControls({
      store,
      disposer,
      // A removed phone leaves the store before its frame unloads.
      getPhone: () => findPhone() ?? initialPhone,
      setValues: (values) => { actions.setControls({ phoneNumber, values }) }
    }),
    sceneClock: { ...sceneClock, onTick: (listener) => disposer.add(sceneClock.onTick(listener)) },
    setIndicators,
    showActivity: (text) => showText(text, ACTIVITY_DURATION_MS),
    showFailure: (text) => showText(text, FAILURE_DURATION_MS)
  }
}
