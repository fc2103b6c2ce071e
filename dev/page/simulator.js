// The simulator without its views. The page, each phone's frame and the browser tests reach it as `window.simulator`.

import { bindActionCreators, configureStore } from '@reduxjs/toolkit'

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { deletePhoneDatabase } from '#dev/stand-ins/storage/phone-database.js'

import { selectPhones } from './phone-selectors.js'
import { createSceneClock } from './scene-clock.js'
import { setUpShoot } from './shoot-setup.js'
import { createPhone, DEFAULT_PHONE_NUMBERS, simulatorSlice } from './simulator-slice.js'
import { CLOCK_STORAGE_KEY, PHONES_STORAGE_KEY } from './storage-keys.js'

const DEFAULT_PHONES = DEFAULT_PHONE_NUMBERS.map((number) => ({ number }))

function createSimulatorStore () {
  const phones = (JSON.parse(localStorage.getItem(PHONES_STORAGE_KEY)) ?? DEFAULT_PHONES).map(createPhone)
  const preloadedState = { ...simulatorSlice.getInitialState(), phones }
  const store = configureStore({ reducer: simulatorSlice.reducer, preloadedState })

  subscribeToSelector(
    store,
    (state) => JSON.stringify(selectPhones(state).map(({ number, model, controls }) => ({ number, model, controls }))),
    (json) => localStorage.setItem(PHONES_STORAGE_KEY, json)
  )
  return store
}

/** Returns `{ runtime, navigationRef }` once the phone's `isReady` indicator is set. */
const getApp = (phoneNumber) => window.frames[`phone-${phoneNumber}`]?.app

export function createSimulator () {
  const store = createSimulatorStore()
  const actions = bindActionCreators(simulatorSlice.actions, store.dispatch)

  async function removePhone (phoneNumber) {
    actions.removePhone(phoneNumber)
    await deletePhoneDatabase(phoneNumber)
  }

  return {
    store,
    actions,
    sceneClock: createSceneClock(),
    removePhone,
    getApp,
    setUpShoot: (roles) => setUpShoot({ store, getApp }, roles),

    async resetSimulator () {
      await Promise.all(selectPhones(store.getState()).map(({ number }) => removePhone(number)))
      for (const key of [PHONES_STORAGE_KEY, CLOCK_STORAGE_KEY]) localStorage.removeItem(key)
      location.reload()
    }
  }
}
