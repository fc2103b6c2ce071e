// A frame's view of its phone on the simulator page. Its subscriptions end when the frame unloads.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getDeviceKind, getDeviceName } from '#dev/device-models.js'

const ACTIVITY_DURATION_MS = 1500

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
  const findPhone = () => store.getState().phones.find(({ number }) => number === phoneNumber)
  const initialPhone = findPhone()
  const setIndicators = (values) => { actions.setIndicators({ phoneNumber, values }) }
  let activityTimer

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
    /** Shows `text` briefly beside the phone's name. */
    showActivity (text, durationMs = ACTIVITY_DURATION_MS) {
      clearTimeout(activityTimer)
      setIndicators({ activity: text })
      activityTimer = setTimeout(setIndicators, durationMs, { activity: null })
    }
  }
}
