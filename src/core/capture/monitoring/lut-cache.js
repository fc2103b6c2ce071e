// Holds the Skia image of the LUT that is chosen for each colour, and loads another when the choice changes.

import { UNIT_DOMAIN } from '#core/capture/luts/cube.js'
import { encodeLutTexture } from '#core/capture/luts/lut-texture.js'
import { selectLutById } from '#core/capture/luts/luts-slice.js'
import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'
import { AppError } from '#core/foundation/common/app-error.js'

import { NO_LUT_ID, REC_709_LUT_ID, selectActiveLutId } from './monitoring-slice.js'

export function createLutCache ({ renderer, mediaStore, onError }) {
  const entriesByColour = {}

  async function loadTexture ({ colour, lutId }, state) {
    if (lutId === REC_709_LUT_ID) {
      const lut = buildRec709Lut(colour)
      return { ...UNIT_DOMAIN, size: lut.size, pixels: encodeLutTexture(lut) }
    }
    const lut = selectLutById(state, lutId)
    return { ...lut, pixels: await mediaStore.get(lut.filePath) }
  }

  async function loadEntry (entry, state) {
    const isCurrent = () => entriesByColour[entry.colour] === entry
    try {
      const { pixels, ...lut } = await loadTexture(entry, state)
      if (isCurrent()) entry.lut = { ...lut, image: renderer.createLutImage(lut.size, pixels) }
    } catch (cause) {
      const message = `LUT ${entry.lutId} for colour ${entry.colour} did not load: ${cause.message}`
      if (isCurrent()) onError(new AppError('luts/load-failed', message, { cause }), entry.colour)
    }
  }

  return {
    /** Returns the `lut` of `renderVideo`: null if none is chosen, and until it has loaded. */
    getLut (state, colour) {
      const lutId = selectActiveLutId(state, colour)
      if (lutId !== entriesByColour[colour]?.lutId) {
        entriesByColour[colour]?.lut?.image.dispose()
        entriesByColour[colour] = { colour, lutId, lut: null }
        if (lutId !== NO_LUT_ID) loadEntry(entriesByColour[colour], state)
      }
      return entriesByColour[colour].lut
    }
  }
}
