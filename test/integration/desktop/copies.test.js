import assert from 'node:assert/strict'
import { rename } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'

import { countImported } from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'
import { formatCopies } from '#views/components/recordings/recording-description.js'

process.env.TZ = 'UTC'

const DIRECTORY = '2027-01-08_Take-1'

describe('the phone learns that an imported copy is gone, and that it is back', { concurrency: true }, () => {
  for (const [path, fields, expectedText] of [
    [`${DIRECTORY}/${DIRECTORY}_Phone-1.mp4`, { hasCopy: false }, 'Not imported or saved'],
    [DIRECTORY, { hasCopy: true, copies: [{ location: 'photoLibrary' }] }, 'Saved to Photos']
  ]) {
    test(`when ${path} is moved`, async (context) => {
      const rig = await createDesktopRig(context)
      const phone = await rig.addPhone()
      const { id } = await phone.addClip(fields)
      const waitForImportedCount = (count) => waitUntil(() => countImported(phone) === count)
      await rig.pairPhone(phone)
      await rig.importAll()
      await rig.waitForCompletion()
      await waitForImportedCount(1)

      const [libraryPath, otherPath] = [join(rig.outputDirectory, path), join(rig.directory, 'moved')]
      await rename(libraryPath, otherPath)
      await rig.actions.scanLibrary()
      await waitForImportedCount(0)
      const recording = phone.controllers.recordings.library.getRecording(id)
      assert.deepEqual([recording.hasCopy, formatCopies(recording)], [fields.hasCopy, expectedText])

      await rename(otherPath, libraryPath)
      await rig.actions.scanLibrary()
      await waitForImportedCount(1)
    })
  }
})
