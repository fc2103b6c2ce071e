// An imported file whose bytes have changed is never reported to its phone as a copy.

import assert from 'node:assert/strict'
import { cp, readFile, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'

import { describeImportResult, formatSourceStatus, listGroupNotes } from '#desktop/page/group-texts.js'
import {
  countImported, getGroup, importDirectory, importFromHost, LARGE_FILE_BYTES, waitForResult
} from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { readTimelineTexts } from '#test/support/desktop-shoot.js'
import { waitUntil } from '#test/support/wait-until.js'

process.env.TZ = 'UTC'

const NAME = '2027-01-08_Take-1'
const FILE_STEM = `${NAME}_Cam-1_Wide`
const VERSION_2_LIBRARY_URL = new URL('../../fixtures/version-2/desktop/library', import.meta.url)

const getSource = (rig) => getGroup(rig).sources[0]
const waitForStatus = (rig, status) => waitUntil(() => getSource(rig).status === status && !getSource(rig).isChecking)

/** Does not change the file's length. The changed byte is outside the sampled block in the middle of the file. */
async function invertByte (path) {
  const bytes = await readFile(path)
  bytes[1000] ^= 0xff
  await writeFile(path, bytes)
}

async function importOriginal (context) {
  const shoot = await importFromHost(context, { sizeBytes: LARGE_FILE_BYTES })
  const { rig, cameras: [camera], directory } = shoot
  await rig.pairPhone(camera)
  await waitUntil(() => countImported(camera) === 1)
  return { ...shoot, camera, path: join(directory, `${FILE_STEM}.mp4`) }
}

describe('modified files', { concurrency: true }, () => {
  test('a change of one byte is found, also with the modification time restored', async (context) => {
    const { rig, camera, path } = await importOriginal(context)
    const countConfirmed = () => camera.getState().desktopAccess.copiedRecordingIds.length
    await utimes(path, 1e9, 1e9)
    await rig.actions.scanLibrary()
    await waitForStatus(rig, 'imported')

    for (const [expectedStatus, expectedCount] of [['modified', 0], ['imported', 1]]) {
      await invertByte(path)
      await utimes(path, 1e9, 1e9)
      await rig.actions.scanLibrary()
      await waitForStatus(rig, expectedStatus)
      await waitUntil(() => countImported(camera) === expectedCount && countConfirmed() === expectedCount)
    }
  })

  test('a modified original stays in the timelines until another import replaces it', async (context) => {
    const { rig, camera, path, directory, recordings: [recording] } = await importOriginal(context)
    const waitForTimelines = (fileName) => waitUntil(async () =>
      Object.values(await readTimelineTexts(directory)).every((text) => text.includes(fileName)))
    await invertByte(path)
    const modifiedBytes = await readFile(path)
    await rig.startCompanion()
    await waitForStatus(rig, 'modified')
    await waitUntil(() => countImported(camera) === 0)
    assert.ok(listGroupNotes(getGroup(rig)).some(({ title }) => /^Changed since import: camera 1 /.test(title)))
    await waitForTimelines(`${FILE_STEM}.mp4`)

    await rig.importAll()
    await waitUntil(() => countImported(camera) === 1)
    await waitForTimelines(`${FILE_STEM}_2.mp4`)
    await rig.assertIdentical(camera, recording, `${NAME}/${FILE_STEM}_2.mp4`)
    assert.ok(modifiedBytes.equals(await readFile(path)))
  })

  test('a modified original is replaced from a directory', async (context) => {
    const { rig, path, sourceDirectory, readOriginal } = await importOriginal(context)
    await invertByte(path)
    await rig.actions.scanLibrary()
    await waitForStatus(rig, 'modified')
    await writeFile(join(sourceDirectory, 'a'), await readOriginal(0))
    assert.deepEqual(await importDirectory(rig, sourceDirectory), { added: ['a'] })
    assert.equal(getSource(rig).status, 'imported')
  })

  test('a file counts as no copy while it is being read, and an unchanged one is not read', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    await phone.addClip()
    await rig.pairPhone(phone)
    await rig.importAll()
    await rig.waitForCompletion()
    await waitUntil(() => countImported(phone) === 1)

    const readPaths = []
    rig.beforeRead = (path) => { if (path.endsWith('.mp4')) readPaths.push(path) }
    await rig.startCompanion()
    assert.deepEqual([describeImportResult(getGroup(rig)).label, readPaths], ['Imported and verified', []])

    let releaseRead
    const readPromise = new Promise((resolve) => { releaseRead = resolve })
    rig.beforeRead = (path, offset) => path.endsWith('.mp4') && offset === 0 && readPromise
    await utimes(join(getGroup(rig).directory, `${NAME}_Phone-1.mp4`), 1e9, 1e9)
    await rig.actions.scanLibrary()
    await waitUntil(() => countImported(phone) === 0)
    assert.match(formatSourceStatus(getSource(rig)), /Checking$/)
    assert.equal(describeImportResult(getGroup(rig)), null)

    releaseRead()
    await waitUntil(() => countImported(phone) === 1)
    await waitForResult(rig, 'Imported and verified')
  })

  for (const [expectedStatus, changeFile] of [['imported', () => {}], ['modified', invertByte]]) {
    test(`a manifest of version 2 opens, and its ${expectedStatus} original is recognized`, async (context) => {
      const rig = await createDesktopRig(context)
      await cp(VERSION_2_LIBRARY_URL, rig.outputDirectory, { recursive: true })
      await changeFile(join(rig.outputDirectory, NAME, `${FILE_STEM}.mp4`))
      await rig.startCompanion()
      await waitForStatus(rig, expectedStatus)
      await waitForResult(rig, 'Imported, with 1080p copies')
      assert.deepEqual(rig.getState().notices, [])
    })
  }
})
