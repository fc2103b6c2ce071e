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
import {
  EDIT_SCHEMA, PROJECT_SCHEMA, PROXY_FILE_PROPERTIES, RECORDING_SCHEMA
} from '#core/library/desktop-access/catalog-format.js'
import { CLIP_GAINS_SCHEMA } from '#core/library/desktop-access/desktop-protocol.js'
import { NAME_SCHEMA } from '#core/link/handshake/device-identity.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { MEDIA_SCHEMA } from '#desktop/timelines/probe-media.js'

const MANIFEST_FILE_NAME = 'tallycut.json'

const FILE_PROPERTIES = { fileName: definePattern(/^\w[\w.-]*$/), sha256: SHA256_SCHEMA }
const DEVICE_PROPERTIES = { deviceId: UUID_SCHEMA, deviceName: NAME_SCHEMA }
/** `media` is null for a photo, and for a video that cannot be read. */
const MEDIA_FILE_PROPERTIES = { ...FILE_PROPERTIES, media: defineNullable(MEDIA_SCHEMA) }
const OPTIONAL_MEDIA_FILE_PROPERTIES = {
  /** The file was absent or modified when its group was requested. */
  isRequested: BOOLEAN_SCHEMA,
  /** The result of `computeSampleSha256`. */
  sampleSha256: SHA256_SCHEMA,
  /** Whether the file had `sha256` when it had this result of `readFileStamp`. Without it, the file is read again. */
  check: defineObject({ stamp: STRING_SCHEMA, isHashEqual: BOOLEAN_SCHEMA })
}

const VERSION_2_DEFAULTS = { project: null, proxyFiles: [], gains: null, thumbnailBase64: null, timelineKey: '' }

const MANIFEST_FORMAT = {
  version: 3,
  migrations: { 1: (data) => ({ ...data, ...VERSION_2_DEFAULTS }), 2: (data) => data },
  schema: defineObject({
    header: defineObject({
      id: STRING_SCHEMA,
      createdAt: DATE_SCHEMA,
      number: defineNullable(COUNT_SCHEMA)
    }),
    /** True from the user's Import until nothing is missing, or until the user stops it. */
    isRequested: BOOLEAN_SCHEMA,
    host: defineNullable(defineObject({ ...DEVICE_PROPERTIES, edit: EDIT_SCHEMA })),
    project: defineNullable(defineObject({ ...DEVICE_PROPERTIES, ...PROJECT_SCHEMA.entries })),
    /** The originals. One with `isUnverified` came from a directory, and only its fingerprint has been compared. */
    files: defineArray(defineObject(
      { ...MEDIA_FILE_PROPERTIES, ...DEVICE_PROPERTIES, recording: RECORDING_SCHEMA },
      { ...OPTIONAL_MEDIA_FILE_PROPERTIES, isUnverified: BOOLEAN_SCHEMA }
    )),
    proxyFiles: defineArray(defineObject(
      { ...MEDIA_FILE_PROPERTIES, ...PROXY_FILE_PROPERTIES, clipId: UUID_SCHEMA },
      OPTIONAL_MEDIA_FILE_PROPERTIES
    )),
    /** `signature` is the edit's `gainSignature` at the time. */
    gains: defineNullable(defineObject({ gainsByClipId: CLIP_GAINS_SCHEMA, signature: STRING_SCHEMA })),
    thumbnailBase64: defineNullable(STRING_SCHEMA),
    /** The result of `computeTimelineKey` when the timelines were written. */
    timelineKey: STRING_SCHEMA,
    /** The absolute directory that the timelines refer to, or null while they are out of date. */
    timelineDirectory: defineNullable(STRING_SCHEMA),
    timelines: defineDictionary(defineObject(FILE_PROPERTIES))
  })
}

export const buildManifest = (header) =>
  ({ header, isRequested: false, host: null, files: [], timelineDirectory: null, timelines: {}, ...VERSION_2_DEFAULTS })

/** Resolves to null for a directory that has none. Rejects with `storage/unreadable-record`. */
export async function readManifest (directory) {
  const text = await readFile(join(directory, MANIFEST_FILE_NAME), 'utf8').catch(ignoreMissingPath)
  return text === null ? null : decodeRecord(MANIFEST_FORMAT, text)
}

/** Changes `entry.manifest` once the write has succeeded. */
export async function saveManifest (entry, changes) {
  const manifest = { ...entry.manifest, ...changes }
  await writeFileAtomic(join(entry.directory, MANIFEST_FILE_NAME), encodeRecord(MANIFEST_FORMAT, manifest))
  entry.manifest = manifest
}
