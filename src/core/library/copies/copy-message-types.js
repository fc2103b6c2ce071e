// The command with which a camera and a host tell each other which files they still hold. It is sent only over Wi-Fi.
//
// `originals` are the sender's recordings for the receiver, and `proxies` its proxies of the receiver's recordings. The
// result describes the counterpart of each. A `fingerprint` replaces the clip's, because a late index changes the file.
// `needsFullReport` is true in the first request since the app started. Otherwise only changes are sent.

import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import { BOOLEAN_SCHEMA, defineArray, defineObject, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { FINGERPRINT_SCHEMA } from '#core/foundation/storage/file-fingerprint.js'
import { ORIGINAL_PROPERTIES } from '#core/library/takes/take-format.js'

export const MAX_REPORTED_COUNT = 16

const ORIGINAL_SCHEMA = defineObject({ id: UUID_SCHEMA, ...ORIGINAL_PROPERTIES }, { fingerprint: FINGERPRINT_SCHEMA })
const REPORT_SCHEMA = defineObject({
  originals: defineArray(ORIGINAL_SCHEMA, MAX_REPORTED_COUNT),
  proxies: defineArray(defineObject({ id: UUID_SCHEMA, isStored: BOOLEAN_SCHEMA }), MAX_REPORTED_COUNT)
})

export const COPY_MESSAGE_TYPES = {
  'copies/exchange': {
    channel: 'control',
    senders: PHONE_ROLES,
    isCommand: true,
    maxBodyBytes: 8000,
    schema: defineObject({ ...REPORT_SCHEMA.entries, needsFullReport: BOOLEAN_SCHEMA }),
    resultSchema: REPORT_SCHEMA
  }
}
