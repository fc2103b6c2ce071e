// Importing from the host alone, and replacing its proxies with originals from a phone or a directory.

import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdir, readdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { describe, test } from 'node:test'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { describeImportResult, listGroupNotes } from '#desktop/page/group-texts.js'
import {
  countImported, getGroup, importDirectory, importFromHost, LARGE_FILE_BYTES, waitForResult
} from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { addDeckShoot, readTimelineTexts } from '#test/support/desktop-shoot.js'
import {
  assertSameAudio, assertSameVideo, readTimelines, TIMELINE_READERS
} from '#test/support/timelines/timeline-assertions.js'
import { waitUntil } from '#test/support/wait-until.js'

process.env.TZ = 'UTC'

const NAME = '2027-01-08_Take-1'
const WIDE_PROXY = 'Cam-1_Wide_1080p-copy 2+100'
const WIDE_ORIGINAL = 'Cam-1_Wide 2+100'
const GUEST_PROXY =
  'Cam-2_Guest_1080p-copy-start 92+34, Cam-2_Guest_1080p-copy-start 125+13, Cam-2_Guest_1080p-copy 13+101'
const GUEST_ORIGINAL = 'Cam-2_Guest 92+34, Cam-2_Guest 125+114'

/** Waits until all three timelines play these ranges of these files. */
async function waitForCut (directory, ...expectedItems) {
  const formatItem = ({ url, sourceStartFrame, frameCount }) =>
    `${/Cam-.*(?=\.mp4)/.exec(url)} ${sourceStartFrame}+${frameCount}`
  const readCuts = async () => Object.entries(await readTimelineTexts(directory))
    .map(([label, text]) => text && TIMELINE_READERS[label](text).videoItems.map(formatItem).join(', '))
  await waitUntil(async () => (await readCuts()).every((cut) => cut === expectedItems.join(', ')))
    .catch(async () => assert.deepEqual(await readCuts(), Array(3).fill(expectedItems.join(', '))))
}

describe('import from the host', { concurrency: true }, () => {
  test('the host alone gives every angle, and each original replaces its proxy on the same frames', async (context) => {
    const { rig, host, cameras, take, readOriginal, directory, sourceDirectory } = await importFromHost(context)
    await waitForCut(directory, WIDE_PROXY, GUEST_PROXY)
    const findClip = (url) =>
      url.includes('-start') ? take.clips[1].partialProxy : take.clips[/Cam-(\d)/.exec(url)[1] - 1]
    for (const [label, text] of Object.entries(await readTimelineTexts(directory))) {
      assertSameVideo(TIMELINE_READERS[label](text), take, findClip)
    }
    assert.match(listGroupNotes(getGroup(rig)).map(({ title }) => title).join(),
      /^Using 1080p copies: camera 1 \S+ and camera 2 \S+$/)
    assert.deepEqual([getGroup(rig).isComplete, getGroup(rig).canStop], [false, false])

    await waitUntil(async () => JSON.parse(await readFile(join(directory, 'tallycut.json'))).data.thumbnailBase64)
    host.controllers.desktopAccess.closeAccess()
    await rig.startCompanion()
    assert.ok(rig.findThumbnail(getGroup(rig).thumbnailId).length > 0)
    await rig.pairPhone(cameras[0])
    await waitForCut(directory, WIDE_ORIGINAL, GUEST_PROXY)

    await writeFile(join(sourceDirectory, 'IMG 0042.bin'), await readOriginal(1))
    assert.deepEqual(await importDirectory(rig, sourceDirectory), { added: ['IMG 0042.bin'] })
    await waitForCut(directory, WIDE_ORIGINAL, GUEST_ORIGINAL)
    await rig.waitForCompletion()
    await waitForResult(rig, 'Imported and verified')
    const filePath = join(sourceDirectory, 'IMG 0042.bin')
    assert.deepEqual(await importDirectory(rig, filePath), { alreadyImported: ['IMG 0042.bin'] })
  })

  test('an unmatched file is reported and not changed, also with an original’s name or length', async (context) => {
    const { rig, addTake, recordings, readOriginal, directory, sourceDirectory } = await importFromHost(context)
    const secondTake = await addTake({ number: 2 })
    await waitUntil(() => rig.getState().groups.length === 2)
    const original = Buffer.from(await readOriginal(0))
    const contentsByName = {
      [basename(recordings[0].path)]: Buffer.from(original).fill(1, 5000, 5001),
      'empty.mov': '',
      'nested/truncated.mp4': original.subarray(0, -1),
      '<b>&🎬.txt': 'text'
    }
    await mkdir(join(sourceDirectory, 'nested'))
    for (const [name, content] of Object.entries(contentsByName)) await writeFile(join(sourceDirectory, name), content)
    await writeFile(join(sourceDirectory, 'second.mp4'), await secondTake.readOriginal(0))
    await symlink(sourceDirectory, join(sourceDirectory, 'loop'))
    await symlink(join(sourceDirectory, 'absent'), join(sourceDirectory, 'dangling'))
    execFileSync('mkfifo', [join(sourceDirectory, 'pipe')])
    const listNames = () => Promise.all([directory, sourceDirectory].map((path) => readdir(path)))
    const expectedNames = await listNames()

    assert.deepEqual(await importDirectory(rig, sourceDirectory), {
      unmatched: Object.keys(contentsByName).sort(),
      unreadable: ['dangling', 'loop', 'pipe'],
      takeNotImported: ['second.mp4']
    })
    assert.deepEqual(await listNames(), expectedNames)
    for (const path of ['', 'SSD', join(sourceDirectory, 'absent'), `${sourceDirectory}\0`]) {
      await assert.rejects(rig.actions.importDirectory(path), { code: 'import/invalid-directory' })
    }
  })

  test('a large file from a directory is verified only by its phone, which replaces a damaged one', async (context) => {
    const { rig, cameras, recordings, readOriginal, directory, sourceDirectory } =
      await importFromHost(context, { sizeBytes: LARGE_FILE_BYTES })
    await writeFile(join(sourceDirectory, 'a'), await readOriginal(0))
    await writeFile(join(sourceDirectory, 'b'), Buffer.from(await readOriginal(1)).fill(0, 1.2e6, 1.3e6))
    assert.deepEqual(await importDirectory(rig, sourceDirectory), { added: ['a', 'b'] })
    await waitForResult(rig, 'All originals imported')

    rig.appendedBytes = 0
    const importedCounts = new Set()
    rig.beforeAppend = () => { importedCounts.add(countImported(cameras[1])) }
    for (const camera of cameras) await rig.pairPhone(camera)
    await waitForResult(rig, 'Imported and verified')
    await waitUntil(() => cameras.every((camera) => countImported(camera) === 1))
    assert.deepEqual([rig.appendedBytes, [...importedCounts]], [recordings[1].sizeBytes, [0]])
    await rig.assertIdentical(cameras[1], recordings[1], `${NAME}/${NAME}_Cam-2_Guest_2.mp4`)
    await waitForCut(directory, WIDE_ORIGINAL, GUEST_ORIGINAL.replaceAll('Guest', 'Guest_2'))
  })

  test('a moved original that its phone has deleted counts again once it is moved back', async (context) => {
    const { rig, cameras, recordings, directory } = await importFromHost(context)
    for (const camera of cameras) await rig.pairPhone(camera)
    await rig.waitForCompletion()
    await waitUntil(() => countImported(cameras[1]) === 1)

    const [libraryPath, otherPath] = [join(directory, `${NAME}_Cam-2_Guest.mp4`), join(rig.directory, 'moved')]
    await rename(libraryPath, otherPath)
    // No scan is requested: the companion detects the change itself.
    await waitUntil(() => countImported(cameras[1]) === 0)
    cameras[1].controllers.desktopAccess.closeAccess()
    await cameras[1].controllers.recordings.deleteRecording(recordings[1].id)
    await rig.startCompanion()
    cameras[1].controllers.desktopAccess.openAccess()
    await rig.importAll()
    await waitUntil(() => rig.listStatuses().join() === 'imported,unavailable')
    await waitForCut(directory, WIDE_ORIGINAL, GUEST_PROXY)

    await rename(otherPath, libraryPath)
    await rig.actions.scanLibrary()
    await rig.waitForCompletion()
    await waitForCut(directory, WIDE_ORIGINAL, GUEST_ORIGINAL)
  })

  test('a proxy is fetched only for a camera that cannot send, and is no import of its original', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, addTake } = await addDeckShoot(rig)
    const { recordings } = await addTake()
    await cameras[0].services.mediaStore.remove(recordings[0].path)
    for (const phone of [host, ...cameras]) await rig.pairPhone(phone)
    await waitUntil(() => rig.listStatuses().join() === 'available,available')
    await rig.importAll()

    await waitForCut(getGroup(rig).directory, WIDE_PROXY, GUEST_ORIGINAL)
    await waitUntil(() => countImported(cameras[1]) === 1)
    assert.equal(countImported(cameras[0]), 0)
    assert.equal((await rig.listFileNames()).filter((name) => name.endsWith('.mp4')).length, 2)

    await rm(join(getGroup(rig).directory, `${NAME}_Cam-1_Wide_1080p-copy.mp4`))
    await rig.actions.scanLibrary()
    assert.deepEqual([getGroup(rig).sources[0].proxy.status, describeImportResult(getGroup(rig))], ['moved', null])
    await rig.importAll()
    await waitForResult(rig, 'Imported, with 1080p copies')
  })

  test('a vault take gives neither proxy nor thumbnail until the host is unlocked', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, addTake } = await addDeckShoot(rig)
    await host.controllers.vault.setEnabled(true)
    const { take } = await addTake({ isInVault: true })
    await waitUntil(() => host.getState().vault.encryptedPaths.length >= 3)
    await rig.pairPhone(host)
    await rig.importAll()
    await waitUntil(() => getGroup(rig).sources.every(({ proxy }) => proxy.problem?.code === 'vault/locked'))
    assert.deepEqual([rig.appendedBytes, getGroup(rig).thumbnailId, rig.findThumbnail(take.id)], [0, null, null])

    await host.controllers.vault.unlockVault()
    await waitForCut(getGroup(rig).directory, WIDE_PROXY, GUEST_PROXY)
    await waitUntil(() => getGroup(rig).thumbnailId === take.id && getGroup(rig).gainStatus === 'current')
  })

  test('timelines have a clip’s move and audio delay, and gains while loudness is normalized', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, addTake } = await addDeckShoot(rig)
    const { take: { id, clips } } = await addTake({ clipFields: { audioDelayMs: 190 } })
    for (const [index, { proxyPath }] of [...clips, clips[1].partialProxy].entries()) {
      const getSample = (_, sample) => (index === 0 ? 0.5 : 0.1) * Math.sin(sample / 20) * (sample % 48_000 < 30_000)
      host.services.transcoder.setAudio(proxyPath, Float32Array.from({ length: 480_000 }, getSample))
    }
    const { updateEdit } = host.controllers.takes.writers.edit
    await updateEdit(id, {
      clipOffsets: { [clips[0].id]: -1000 }, edits: [{ type: 'trimEnd', startFrame: 130, endFrame: 250 }]
    })
    await rig.pairPhone(host)
    await rig.importAll()
    await waitForResult(rig, 'Imported, with 1080p copies')

    const { directory } = getGroup(rig)
    await waitForCut(directory, 'Cam-1_Wide_1080p-copy 25+100', 'Cam-2_Guest_1080p-copy-start 92+30')
    const take = host.getState().takes.entities[id]
    const audio = await host.controllers.loudness.prepareAudioPlan(selectRenderPlan(take).audio)
    for (const played of readTimelines(await readTimelineTexts(directory))) {
      assert.ok(played.audioItems[1].gain > 4 * played.audioItems[0].gain)
      assertSameAudio(played, take, (url) => url.includes('Cam-1') ? clips[0] : clips[1].partialProxy, audio)
    }

    await updateEdit(id, { isLoudnessNormalized: false })
    await waitUntil(async () => readTimelines(await readTimelineTexts(directory))
      .every(({ audioItems }) => audioItems.every(({ gain }) => gain === 1)))
  })

  test('a project imports its takes, and its timelines follow their order, names and originals', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, addTake } = await addDeckShoot(rig)
    const takeIds = [
      (await addTake({ name: 'Intro & <titles>' })).take.id, (await addTake({ number: 2, frameCount: 50 })).take.id
    ]
    const projectId = await host.controllers.projects.joinTakes(takeIds)
    await host.controllers.projects.renameProject(projectId, '../Épisode 1')
    await rig.pairPhone(host)
    await waitUntil(() => rig.getState().groups.length === 3)
    await rig.actions.importGroups([projectId])

    const { directory } = rig.getState().groups.find(({ id }) => id === projectId)
    assert.match(basename(directory), /^[\d-]+_Episode-1$/)
    await waitForCut(directory, WIDE_PROXY, GUEST_PROXY, 'Cam-1_Wide_1080p-copy 2+48')
    for (const text of Object.values(await readTimelineTexts(directory))) assert.ok(text.includes('../Épisode 1'))
    for (const text of Object.values(await readTimelineTexts(join(rig.outputDirectory, NAME)))) {
      assert.match(text, /Intro &amp; &lt;titles/)
    }

    await host.controllers.projects.setProjectTakes(projectId, takeIds.toReversed())
    for (const camera of cameras) await rig.pairPhone(camera)
    await waitForCut(directory, 'Cam-1_Wide 2+48', WIDE_ORIGINAL, GUEST_ORIGINAL)
    await rig.waitForCompletion()
  })
})
