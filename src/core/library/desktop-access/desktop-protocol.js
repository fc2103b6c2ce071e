// What a phone and the desktop companion exchange. They use a hub of their own with only these types, so a desktop
// can send nothing to a shoot, and no member of a shoot can ask for a full-quality file.

import { defineObject, SHA256_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { FILE_MESSAGE_TYPES } from '#core/link/file-protocol/file-message-types.js'
import { createPeerHub } from '#core/link/peer-hub/peer-hub.js'

import { BULK_WINDOW_ALLOCATOR } from './bulk-window-allocator.js'

/** The role that a phone has towards a desktop. A shoot's host, which listens on the same port, never has it. */
export const SOURCE_ROLE = 'camera'
/** Precedes the device id in the mDNS name, which tells this listener from a shoot's. */
export const SERVICE_NAME_PREFIX = 'import-'
/** A desktop chooses a phone by its address, so the handshake needs no host code. */
export const EMPTY_HOST_CODE = ''

const COMMAND_TYPE = { channel: 'control', senders: ['desktop'], isCommand: true }

// The `fileId` of a recording is its id, and that of the catalog is its SHA-256.
const MESSAGE_TYPES = {
  ...FILE_MESSAGE_TYPES,
  'desktop/get-catalog': {
    ...COMMAND_TYPE,
    schema: defineObject({}),
    resultSchema: defineObject({ fileId: SHA256_SCHEMA })
  },
  'desktop/confirm-copy': { ...COMMAND_TYPE, schema: defineObject({ recordingId: UUID_SCHEMA }) },
  'desktop/retract-copy': { ...COMMAND_TYPE, schema: defineObject({ recordingId: UUID_SCHEMA }) }
}

export const createDesktopHub = ({ clock, crypto, logger }) =>
  createPeerHub({ clock, crypto, logger, messageTypes: MESSAGE_TYPES, windowAllocator: BULK_WINDOW_ALLOCATOR })
