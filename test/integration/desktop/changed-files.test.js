// What the page and the phones show after the user has changed the output directory, or added a damaged file to it.

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { appendFile, cp, rename, rm, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'

import { getCompanionText } from '#desktop/page/companion-texts.js'
import { listGroupNotes } from '#desktop/page/group-texts.js'
import {
  countImported, getGroup, importDirectory, importFromHost, LARGE_FILE_BYTES, waitForResult
} from '#test/support/desktop-imports.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { waitUntil } from '#test/support/wait-until.js'

process.env.TZ = 'UTC'

const NAME = '2027-01-08_Take-1'
const WIDE_FILE_NAME = `${NAME}_Cam-1_Wide.mp4`

const formatNotes = (rig) =>
  listGroupNotes(getGroup(rig)).map(({ title, message }) => `${title}. ${message}`).join('\n')
const listNoticeCodes = (rig) => rig.getState().notices.map(({ code }) => code)

describe('changed files', { concurrency: true }, () => {
  test('an original counts with appended metadata, but not once it is overwritten or truncated', async (context) => {
    const { rig, cameras: [camera], recordings: [{ sizeBytes }], readOriginal, directory } =
      await importFromHost(context)
    const path = join(directory, WIDE_FILE_NAME)
    await rig.pairPhone(camera)
    await waitUntil(() => countImported(camera) === 1)

    for (const [changeFile, expectedStatus] of [
      [() => appendFile(path, Buffer.alloc(9000, 1)), 'imported'],
      [() => writeFile(path, Buffer.alloc(2 * sizeBytes, 1)), 'moved'],
      [async () => writeFile(path, await readOriginal(0)), 'imported'],
      [() => truncate(path, sizeBytes - 1), 'moved']
    ]) {
      await changeFile()
      await rig.actions.scanLibrary()
      assert.equal(rig.listStatuses()[0], expectedStatus)
      await waitUntil(() => countImported(camera) === Number(expectedStatus === 'imported'))
    }
  })

  test('a deleted original asks for another import, and no longer waits for a comparison', async (context) => {
    const { rig, readOriginal, directory, sourceDirectory } =
      await importFromHost(context, { sizeBytes: LARGE_FILE_BYTES })
    await writeFile(join(sourceDirectory, 'a'), await readOriginal(0))
    await importDirectory(rig, sourceDirectory)
    assert.match(formatNotes(rig), /when you can, or add.*\nNot compared with its phone/)

    await rm(join(directory, WIDE_FILE_NAME))
    await rig.actions.scanLibrary()
    assert.match(formatNotes(rig), /^Using 1080p copies: camera 1 .*, and import again.*$/)
    // Windows Explorer copies a path with these quotes.
    assert.deepEqual(await importDirectory(rig, `"${sourceDirectory}"`), { added: ['a'] })
  })

  test('a deleted timeline is named, and the next import writes it again', async (context) => {
    const { rig, directory } = await importFromHost(context)
    const fileName = `${NAME}_Premiere.xml`
    await rm(join(directory, fileName))
    await rig.actions.scanLibrary()
    assert.ok(formatNotes(rig).includes(`No longer in the folder: ${fileName}`))

    await rig.importAll()
    await waitUntil(() => !formatNotes(rig).includes(fileName))
    assert.ok((await rig.listFileNames()).includes(fileName))
  })

  test('a backup of a take’s directory does not replace it, whatever its name', async (context) => {
    const { rig, directory } = await importFromHost(context)
    const filter = (path) => !/\.\d+$/.test(path)
    for (const name of ['0 backup', 'z backup']) {
      await cp(directory, join(rig.outputDirectory, name), { recursive: true, filter })
    }
    await rig.startCompanion()
    assert.deepEqual(rig.getState().groups.map((group) => group.directory), [directory])
  })

  test('a moved output directory and an unreadable manifest are reported only while they last', async (context) => {
    const { rig } = await importFromHost(context)
    await rename(rig.outputDirectory, join(rig.directory, 'moved'))
    await rig.actions.scanLibrary()
    assert.deepEqual(listNoticeCodes(rig), ['import/directory-moved'])
    // No scan is requested: the companion detects the change itself.
    await rename(join(rig.directory, 'moved'), rig.outputDirectory)
    await waitForResult(rig, 'Imported, with 1080p copies')
    assert.deepEqual(listNoticeCodes(rig), [])

    const manifestPath = join(rig.outputDirectory, 'other', 'tallycut.json')
    await cp(import.meta.filename, manifestPath)
    await rig.actions.scanLibrary()
    assert.deepEqual(listNoticeCodes(rig), ['import/unreadable-manifest'])
    await rm(manifestPath)
    await rig.actions.scanLibrary()
    assert.deepEqual(listNoticeCodes(rig), [])
  })

  test('a damaged file from a directory is named, and replaced in both takes that share it', async (context) => {
    const {
      rig, host, cameras: [camera], take: { id: sourceTakeId }, recordings: [recording], readOriginal, sourceDirectory
    } = await importFromHost(context, { sizeBytes: LARGE_FILE_BYTES })
    const take = buildReadyTake({ hostRole: 'deck', clips: [{ slot: 1 }] })
    Object.assign(take, { id: randomUUID(), number: 2, frameCount: 50, durationMs: 2000 })
    Object.assign(take.cameras[0], { deviceId: camera.id })
    Object.assign(take.clips[0], { deviceId: camera.id, id: recording.id, sourceTakeId, offsetMs: -4000 })
    await host.controllers.takes.createTake(take)
    await waitUntil(() => rig.getState().groups.length === 2)
    await rig.importAll()
    await writeFile(join(sourceDirectory, 'a'), Buffer.from(await readOriginal(0)).fill(0, 1.2e6, 1.3e6))
    await importDirectory(rig, sourceDirectory)
    const listSources = () => rig.getState().groups.map(({ sources }) => sources[0])
    await waitUntil(() => listSources().every(({ isUnverified }) => isUnverified))

    await rig.pairPhone(camera)
    await waitUntil(() => listSources().every(({ status, isUnverified }) => status === 'imported' && !isUnverified))
    const titles = rig.getState().notices.map((notice) => getCompanionText(notice).title)
    for (const name of [NAME, '2027-01-08_Take-2']) {
      await rig.assertIdentical(camera, recording, `${name}/${name}_Cam-1_Wide_2.mp4`)
      assert.ok(titles.includes(`${name}_Cam-1_Wide.mp4 differs from the recording on its phone`))
    }
  })
})
