// The fake camera's automatic controls. As on a phone, a search starts a few frames after its cause, and the previous
// values are reported until it ends.

import { computeShutterUs, isManualValue } from '#core/foundation/services/camera-settings.js'

export const DEFAULT_LIGHT = { iso: 320, shutterUs: 10_000, wbKelvin: 4300, tint: 5, focus: 0.4 }

const SEARCH_START_US = 100_000
const SEARCH_END_US = 700_000
const SEARCH_KEYS = ['lensId', 'colour', 'exposureBias', 'meteringPoint']

export function createFakeMeter ({ clock, state }) {
  let search = null

  function computeValues () {
    const { settings, light } = state
    const isSearching = search && clock.getMonotonicUs() - search.startUs < SEARCH_END_US
    return {
      ...isSearching ? search.previousValues : { ...light, iso: Math.round(light.iso * 2 ** settings.exposureBias) },
      ...isManualValue(settings.iso) && { iso: settings.iso, shutterUs: computeShutterUs(settings) },
      ...isManualValue(settings.wbKelvin) && { wbKelvin: settings.wbKelvin, tint: settings.tint },
      ...isManualValue(settings.focus) && { focus: settings.focus }
    }
  }

  return {
    /** Call before `state.settings` changes. */
    applySettings (nextSettings) {
      const isChanged = (key) => state.settings && nextSettings[key] !== state.settings[key]
      if (SEARCH_KEYS.some(isChanged) || (isChanged('iso') && nextSettings.iso === 'auto')) {
        search = { startUs: clock.getMonotonicUs(), previousValues: computeValues() }
      }
    },

    readMetering () {
      const elapsedUs = search ? clock.getMonotonicUs() - search.startUs : Infinity
      return { ...computeValues(), isSettled: elapsedUs < SEARCH_START_US || elapsedUs >= SEARCH_END_US }
    }
  }
}
