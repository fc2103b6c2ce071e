// What a phone and the desktop companion exchange. They use a hub of their own with only these types, so a desktop
// can send nothing to a shoot, and no member of a shoot can ask for a full-quality file.

import {
  defineDictionary, defineNullable, defineNumber, defineObject, defineString, SHA256_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { FILE_MESSAGE_TYPES } from '#core/link/file-protocol/file-message-types.js'
import { createPeerHub } from '#core/link/peer-hub/peer-hub.js'

import { BULK_WINDOW_ALLOCATOR } from './bulk-window-allocator.js'

/** The role that a phone has towards a desktop. A shoot's host, which listens on the same port, never has it. */
export const SOURCE_ROLE = 'camera'
/** Precedes the device id in the mDNS name, which tells this listener from a shoot's. */
export const SERVICE_NAME_PREFIX = 'import-'
/** A desktop chooses a phone by its address, so the handshake needs no host code. */
export const EMPTY_HOST_CODE = ''

/** The maximum length of a thumbnail in base64 characters. A command's result must fit in one frame. */
export const MAX_THUMBNAIL_LENGTH = 64_000
export const CLIP_GAINS_SCHEMA = defineDictionary(defineNumber(0))

const COMMAND_TYPE = { channel: 'control', senders: ['desktop'], isCommand: true }

// The `fileId` of a recording or a proxy file is its id, and that of the catalog is its SHA-256.
const MESSAGE_TYPES = {
  ...FILE_MESSAGE_TYPES,
  'desktop/get-catalog': {
    ...COMMAND_TYPE,
    schema: defineObject({}),
    resultSchema: defineObject({ fileId: SHA256_SCHEMA })
  },
  'desktop/get-thumbnail': {
    ...COMMAND_TYPE,
    schema: defineObject({ takeId: UUID_SCHEMA }),
    resultSchema: defineObject({ jpegBase64: defineNullable(defineString(MAX_THUMBNAIL_LENGTH)) })
  },
  'desktop/get-gains': {
    ...COMMAND_TYPE,
    schema: defineObject({ takeId: UUID_SCHEMA }),
    // Null while the take's files are locked.
    resultSchema: defineObject({ gainsByClipId: defineNullable(CLIP_GAINS_SCHEMA) })
  },
  'desktop/confirm-copy': { ...COMMAND_TYPE, schema: defineObject({ recordingId: UUID_SCHEMA }) },
  'desktop/retract-copy': { ...COMMAND_TYPE, schema: defineObject({ recordingId: UUID_SCHEMA }) }
}

export const createDesktopHub = ({ clock, crypto, logger }) =>
  createPeerHub({ clock, crypto, logger, messageTypes: MESSAGE_TYPES, windowAllocator: BULK_WINDOW_ALLOCATOR })
