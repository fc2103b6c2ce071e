import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'

import { computeFileFingerprint } from '#core/foundation/storage/file-fingerprint.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createPatternMediaStore } from '#test/fakes/pattern-media-store.js'

const MIB = 1024 * 1024

test('a fingerprint covers the first and the last MiB of a file of any size', async () => {
  for (const [sizeBytes, tailBytes] of [[5e9, MIB], [MIB + 7, 7]]) {
    const mediaStore = createPatternMediaStore({ file: sizeBytes })
    const parts =
      await Promise.all([0, sizeBytes - tailBytes].map((offset) => mediaStore.readRange('file', offset, MIB)))
    const fingerprint =
      await computeFileFingerprint({ crypto: createNodeCrypto(), mediaStore, path: 'file', sizeBytes })
    const sha256 = createHash('sha256').update(Buffer.concat(parts)).digest('hex')
    assert.deepEqual(fingerprint, { sizeBytes, sha256 })
  }
})
