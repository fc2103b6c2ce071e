// The simulator page's state: its phones, their control values, and what is shown beside them.

import { createSlice } from '@reduxjs/toolkit'

import { findControl, getDefaultControls } from '#dev/controls/control-groups.js'

import { selectPhone } from './phone-selectors.js'

export const DEFAULT_PHONE_NUMBERS = [1, 2, 3, 4]
export const MAX_PHONE_COUNT = 8

export const createPhone = ({ number, model = 'phone', controls }) => ({
  number,
  model,
  controls: { ...getDefaultControls(number), ...controls },
  launchCount: 0,
  // Set by the running app: isReady, isRolling, isListening, tier, guideStep, isKeptAwake, activity, backgroundText,
  // notification, libraryItems and videoFileProblem.
  indicators: {}
})

function relaunchApp (phone) {
  phone.launchCount++
  phone.indicators = {}
}

export const simulatorSlice = createSlice({
  name: 'simulator',
  initialState: {
    phones: [],
    // null, { type: 'controls', phoneNumber }, { type: 'library' } or { type: 'voiceWatch' }
    panel: null
  },
  reducers: {
    addPhone (state, { payload: model }) {
      let number = 1
      while (selectPhone(state, number)) number++
      state.phones.splice(number - 1, 0, createPhone({ number, model }))
    },
    removePhone (state, { payload: phoneNumber }) {
      state.phones = state.phones.filter(({ number }) => number !== phoneNumber)
      state.panel = null
    },
    restartApp: (state, { payload: phoneNumber }) => relaunchApp(selectPhone(state, phoneNumber)),
    setModel (state, { payload: { phoneNumber, model } }) { selectPhone(state, phoneNumber).model = model },
    setControls (state, { payload: { phoneNumber, values } }) {
      const phone = selectPhone(state, phoneNumber)
      for (const [name, value] of Object.entries(values)) {
        if (!(name in phone.controls)) {
          throw new RangeError(`control ${name} is not one of ${Object.keys(phone.controls)}`)
        }
        if (findControl(name)?.restartsApp && phone.controls[name] !== value) relaunchApp(phone)
        phone.controls[name] = value
      }
    },
    setIndicators (state, { payload: { phoneNumber, values } }) {
      Object.assign(selectPhone(state, phoneNumber)?.indicators ?? {}, values)
    },
    showPanel (state, { payload: panel }) { state.panel = panel }
  }
})
