// Imports and deletes LUTs. A file is parsed once, at import, and stored as a texture under a random id: its name and
// title are only ever shown. A refused file leaves nothing behind.

import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { encodeHex } from '#core/foundation/common/bytes.js'
import {
  defineArray, defineEnum, defineObject, defineTuple, NUMBER_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { normalizeLabel } from '#core/foundation/common/text.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'

import { createCubeError, LUT_SIZES, parseCube, sampleLut } from './cube.js'
import { encodeLutTexture } from './lut-texture.js'
import { lutsSlice, selectAllLuts, selectIsImportingLut, selectLutById } from './luts-slice.js'

const MAX_FILE_BYTES = 32e6
const MAX_LABEL_LENGTH = 80
const EXTENSION_PATTERN = /\.cube$/i
// Shadow, grey, highlight, skin, foliage and sky.
const SWATCH_INPUTS = [
  [0.2, 0.2, 0.2], [0.5, 0.5, 0.5], [0.8, 0.8, 0.8], [0.76, 0.59, 0.51], [0.34, 0.42, 0.26], [0.38, 0.48, 0.62]
]

const RGB_SCHEMA = defineTuple([NUMBER_SCHEMA, NUMBER_SCHEMA, NUMBER_SCHEMA])
const LUT_FORMAT = {
  version: 1,
  schema: defineObject({
    id: UUID_SCHEMA,
    name: STRING_SCHEMA,
    title: STRING_SCHEMA,
    size: defineEnum(LUT_SIZES),
    filePath: STRING_SCHEMA,
    domainMin: RGB_SCHEMA,
    domainMax: RGB_SCHEMA,
    swatchColours: defineArray(STRING_SCHEMA)
  })
}

const formatHexColour = (rgb) => `#${encodeHex(new Uint8Array(Uint8ClampedArray.from(rgb, (value) => 255 * value)))}`

export function createLutsController ({ store, clock, crypto, documentPicker, mediaStore, recordStore, notices }) {
  const { actions } = lutsSlice
  const collection = createPersistedCollection({
    store, clock, recordStore, notices, actions, keyPrefix: 'lut/', format: LUT_FORMAT, selectById: selectLutById
  })
  const updateImport = (changes) => { store.dispatch(actions.updateImport(changes)) }

  function createUniqueName (fileName) {
    const baseName = normalizeLabel(fileName.replace(EXTENSION_PATTERN, ''), MAX_LABEL_LENGTH) || 'LUT'
    const usedNames = new Set(selectAllLuts(store.getState()).map(({ name }) => name))
    let name = baseName
    for (let suffix = 2; usedNames.has(name); suffix++) name = `${baseName} (${suffix})`
    return name
  }

  async function importFile ({ name, sizeBytes, readBytes }) {
    if (!EXTENSION_PATTERN.test(name)) throw createCubeError('extension')
    if (sizeBytes > MAX_FILE_BYTES) throw createCubeError('too-large', { sizeBytes, maxBytes: MAX_FILE_BYTES })
    const cube = parseCube(await readBytes())
    const id = createUuid(crypto)
    const filePath = `luts/${id}.f16`
    const textureBytes = encodeLutTexture(cube)
    await assertSpareBytes({ store, mediaStore }, textureBytes.length)
    await mediaStore.put(filePath, textureBytes)
    await collection.saveEntity({
      id,
      filePath,
      name: createUniqueName(name),
      title: normalizeLabel(cube.title, MAX_LABEL_LENGTH),
      size: cube.size,
      domainMin: cube.domainMin,
      domainMax: cube.domainMax,
      swatchColours: SWATCH_INPUTS.map((rgb) => formatHexColour(sampleLut(cube, rgb)))
    })
  }

  return {
    initialize: collection.loadEntities,
    dispose: collection.dispose,
    dismissProblem: () => updateImport({ problem: null }),

    /** Asks the user for a file. Cancelling changes nothing. */
    async importLut () {
      if (selectIsImportingLut(store.getState())) return
      updateImport({ isImporting: true, problem: null })
      try {
        const file = await documentPicker.pickFile()
        if (file) await importFile(file)
      } catch (error) {
        if (error instanceof AppError) updateImport({ problem: serializeError(error) })
        else notices.reportError(error)
      }
      updateImport({ isImporting: false })
    },

    async deleteLut (lutId) {
      const lut = selectLutById(store.getState(), lutId)
      if (lut) await mediaStore.remove(lut.filePath).then(() => collection.removeEntity(lutId), notices.reportError)
    }
  }
}
