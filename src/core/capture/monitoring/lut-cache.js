// Holds the Skia image of the LUT that is chosen, and loads another when the choice changes.

import { UNIT_DOMAIN } from '#core/capture/luts/cube.js'
import { encodeLutTexture } from '#core/capture/luts/lut-texture.js'
import { selectLutById } from '#core/capture/luts/luts-slice.js'
import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'
import { AppError } from '#core/foundation/common/app-error.js'

import { NO_LUT_ID, REC_709_LUT_ID, selectActiveLutId, selectMonitoredColour } from './monitoring-slice.js'

export function createLutCache ({ renderer, mediaStore, onError }) {
  let entry = { key: null, lut: null }

  async function loadTexture (state) {
    const lutId = selectActiveLutId(state)
    if (lutId === REC_709_LUT_ID) {
      const lut = buildRec709Lut(selectMonitoredColour(state))
      return { ...UNIT_DOMAIN, size: lut.size, pixels: encodeLutTexture(lut) }
    }
    const lut = selectLutById(state, lutId)
    return { ...lut, pixels: await mediaStore.get(lut.filePath) }
  }

  async function loadEntry (loadingEntry, state) {
    try {
      const { pixels, ...lut } = await loadTexture(state)
      if (entry === loadingEntry) entry.lut = { ...lut, image: renderer.createLutImage(lut.size, pixels) }
    } catch (cause) {
      const message = `LUT ${loadingEntry.key} did not load: ${cause.message}`
      if (entry === loadingEntry) onError(new AppError('luts/load-failed', message, { cause }))
    }
  }

  return {
    /** Returns the `lut` of `renderVideo`: null if none is chosen, and until it has loaded. */
    getLut (state) {
      const lutId = selectActiveLutId(state)
      const key = `${selectMonitoredColour(state)}/${lutId}`
      if (key !== entry.key) {
        entry.lut?.image.dispose()
        entry = { key, lut: null }
        if (lutId !== NO_LUT_ID) loadEntry(entry, state)
      }
      return entry.lut
    }
  }
}
