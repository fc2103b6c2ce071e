// The record in each imported directory: the host's edit, and every file that the companion put there. It travels
// with the directory, so the directory can be renamed and the companion needs no database.

import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import writeFileAtomic from 'write-file-atomic'

import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineDictionary, defineNullable, defineObject, definePattern,
  SHA256_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { decodeRecord, encodeRecord } from '#core/foundation/storage/record-store.js'
import { EDIT_SCHEMA, RECORDING_SCHEMA } from '#core/library/desktop-access/catalog.js'
import { NAME_SCHEMA } from '#core/link/handshake/device-identity.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { MEDIA_SCHEMA } from '#desktop/timelines/probe-media.js'

const MANIFEST_FILE_NAME = 'tallycut.json'

const FILE_PROPERTIES = { fileName: definePattern(/^\w[\w.-]*$/), sha256: SHA256_SCHEMA }
const DEVICE_PROPERTIES = { deviceId: UUID_SCHEMA, deviceName: NAME_SCHEMA }

const MANIFEST_FORMAT = {
  version: 2,
  // Version 2 added only optional properties.
  migrations: { 1: (data) => data },
  schema: defineObject({
    header: defineObject({
      id: STRING_SCHEMA,
      createdAt: DATE_SCHEMA,
      number: defineNullable(COUNT_SCHEMA)
    }),
    /** True from the user's Import until nothing is missing, or until the user stops it. */
    isRequested: BOOLEAN_SCHEMA,
    host: defineNullable(defineObject({ ...DEVICE_PROPERTIES, edit: EDIT_SCHEMA })),
    files: defineArray(defineObject({
      ...FILE_PROPERTIES,
      ...DEVICE_PROPERTIES,
      recording: RECORDING_SCHEMA,
      /** Null for a photo, and for a video that cannot be read. */
      media: defineNullable(MEDIA_SCHEMA)
    })),
    /** The absolute directory that the timelines refer to, or null while they are out of date. */
    timelineDirectory: defineNullable(STRING_SCHEMA),
    timelines: defineDictionary(defineObject(FILE_PROPERTIES))
  })
}

export const buildManifest = (header) =>
  ({ header, isRequested: false, host: null, files: [], timelineDirectory: null, timelines: {} })

/** Resolves to null for a directory that has none. Rejects with `storage/unreadable-record`. */
export async function readManifest (directory) {
  const text = await readFile(join(directory, MANIFEST_FILE_NAME), 'utf8').catch(ignoreMissingPath)
  return text === null ? null : decodeRecord(MANIFEST_FORMAT, text)
}

export const writeManifest = (directory, manifest) =>
  writeFileAtomic(join(directory, MANIFEST_FILE_NAME), encodeRecord(MANIFEST_FORMAT, manifest))
