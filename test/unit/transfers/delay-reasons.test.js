import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findSchemaViolation } from '#core/foundation/common/schema.js'
import { MESSAGE_TYPES } from '#core/message-types.js'
import { TRANSFER_TEXTS } from '#views/texts/transfer-texts.js'

const EMPTY_PAGE = {
  cursor: { listId: '5b0c2f4e-6d1a-4c53-9a77-0e2b8f1d3c64', revision: 0 },
  hasMore: false,
  clips: [],
  removedClipIds: [],
  activeTakeId: null,
  recordingTakeNumber: null
}

test('a delay reason that the host does not know is accepted, and shown as a failure', () => {
  const getText = (reason) => TRANSFER_TEXTS['transfers/proxy-delayed']({ slot: 2, reason })
  for (const delayReason of ['futureReason', 'constructor']) {
    const list = { ...EMPTY_PAGE, delayReason }
    assert.equal(findSchemaViolation(MESSAGE_TYPES['transfer/list-clips'].resultSchema, list), null)
    assert.deepEqual(getText(delayReason), getText('failed'))
  }
})
