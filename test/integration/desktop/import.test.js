import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { getGroup } from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'
import { formatGaps } from '#views/texts/coverage-texts.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { readXmeml } from '#test/support/timelines/xmeml-reader.js'

// Imported file names contain the local date.
process.env.TZ = 'UTC'

const NAME = '2027-01-08_Take-1'
const TIMELINE_NAMES = ['Final-Cut.fcpxml', 'Premiere.xml', 'Resolve-Markers.edl', 'Resolve.xml'].map(
  (end) => `${NAME}_${end}`
)

const hasCopy = (phone, { id }) => phone.getState().recordings.entities[id].hasCopy

async function readCut (rig, fileName = TIMELINE_NAMES[1]) {
  const text = await readFile(join(getGroup(rig).directory, fileName), 'utf8').catch(() => '')
  return text ? readXmeml(text).videoItems : []
}

const waitForCut = (rig, expectedCut, fileName) =>
  waitUntil(
    async () =>
      (await readCut(rig, fileName))
        .map(({ url, frameCount }) => `${/Cam-(\d)/.exec(url)[1]}:${frameCount}`)
        .join(' ') === expectedCut
  )

/** A Deck's take of 250 frames that switches from camera 1 to camera 2 at frame 100. */
async function addShoot (rig, takeFields) {
  const [host, ...cameras] = [
    await rig.addPhone({ name: 'Deck' }),
    await rig.addPhone({ name: 'Zoë/🎬' }),
    await rig.addPhone()
  ]
  const take = buildReadyTake({
    hostRole: 'deck',
    clips: [{ slot: 1 }, { slot: 2 }],
    switches: [{ atFrame: 100, slot: 2 }]
  })
  const recordings = await Promise.all(cameras.map((camera, index) => camera.addClip({ take, host, slot: index + 1 })))
  cameras.forEach(({ id: deviceId, name }, index) => {
    Object.assign(take.cameras[index], { deviceId, name })
    Object.assign(take.clips[index], { deviceId, id: recordings[index].id })
  })
  await host.controllers.takes.createTake({ ...take, ...takeFields })
  const trimTake = () => host.controllers.takes.writers.edit
    .updateEdit(take.id, { edits: [{ type: 'trimEnd', startFrame: 200, endFrame: 250 }] })
  return { host, cameras, recordings, take, trimTake }
}

describe('import', { concurrency: true }, () => {
  test('only an imported take’s directory is opened, and a failure to open it is a notice', async (context) => {
    const rig = await createDesktopRig(context)
    const { mock } = rig.shell.openLocation
    await rig.pairPhone((await addShoot(rig)).host)
    await rig.importAll()

    for (const groupId of [rig.directory, getGroup(rig).id]) await rig.actions.openGroupDirectory(groupId)
    assert.deepEqual(mock.calls.map((call) => call.arguments), [[join(rig.outputDirectory, NAME)]])

    mock.mockImplementation(async () => { throw new Error('spawn ENOENT') })
    await rig.actions.openGroupDirectory(getGroup(rig).id)
    assert.deepEqual(rig.getState().notices.map(({ code }) => code), ['import/open-failed'])
  })

  test('a placement that the host improves after the import reaches the timelines', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, take } =
      await addShoot(rig, { hostClock: { deviceId: randomUUID(), sessionUs: 0, boots: [] } })
    for (const phone of [host, ...cameras]) await rig.pairPhone(phone)
    await rig.importAll()
    await waitForCut(rig, '1:100 2:150')

    await host.controllers.takes.writers.placement.placeClips(take.id, [null, { offsetMs: 150 * 1000 / take.fps }])
    await waitForCut(rig, '1:150 2:100')
  })

  test('a recording that spans two takes is downloaded once, and is in the timelines of both', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, recordings } = await addShoot(rig)
    const take = buildReadyTake({ hostRole: 'deck', clips: [{ slot: 3 }] })
    const sourceTakeId = take.id
    Object.assign(take, { id: randomUUID(), number: 2, initialSlot: 3, frameCount: 50, durationMs: 2000 })
    Object.assign(take.cameras[0], { deviceId: cameras[1].id })
    Object.assign(take.clips[0], { deviceId: cameras[1].id, id: recordings[1].id, sourceTakeId, offsetMs: -4000 })
    await host.controllers.takes.createTake(take)
    for (const phone of [host, ...cameras]) await rig.pairPhone(phone)
    await waitUntil(() => rig.listStatuses().join() === 'available,available,available')
    await rig.importAll()
    await rig.waitForCompletion()

    const name = '2027-01-08_Take-2'
    const text = await readFile(join(rig.outputDirectory, name, `${name}_Premiere.xml`), 'utf8')
    const [{ url, frameCount, sourceStartFrame }] = readXmeml(text).videoItems
    assert.deepEqual([frameCount, sourceStartFrame], [50, 100])
    assert.equal(fileURLToPath(url), join(rig.outputDirectory, name, `${name}_Cam-3_Phone-3.mp4`))
    await rig.assertIdentical(cameras[1], recordings[1], join(name, `${name}_Cam-3_Phone-3.mp4`))
    assert.equal(rig.appendedBytes, recordings[0].sizeBytes + recordings[1].sizeBytes)
  })

  test('a take whose cameras recorded half or none of it is imported with those gaps', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, take } = await addShoot(rig, { frameCount: 500, durationMs: 20_000 })
    await host.controllers.takes.writers.collection.removeClip(take.id, { clip: take.clips[1] })
    for (const phone of [host, cameras[0]]) await rig.pairPhone(phone)
    await rig.importAll()
    await rig.waitForCompletion()
    assert.equal(formatGaps(getGroup(rig).coverageGaps), 'Camera 1 has 0:10 of 0:20. Camera 2 has no video')
    assert.equal(getGroup(rig).durationMs, 20_000)
  })

  test('phones come one by one across restarts, and the timelines follow', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras, recordings, trimTake } = await addShoot(rig)

    await rig.pairPhone(cameras[1])
    await rig.importAll()
    await waitForCut(rig, '2:250')
    assert.deepEqual([getGroup(rig).absentEditStatus, getGroup(rig).isComplete], ['missing', false])
    await waitUntil(() => hasCopy(cameras[1], recordings[1]))
    cameras[1].controllers.desktopAccess.closeAccess()

    await rig.startCompanion()
    await rig.pairPhone(host)
    await waitUntil(() => getGroup(rig).absentEditStatus === null)
    assert.deepEqual(
      getGroup(rig).sources.map(({ deviceName, status }) => [deviceName, status]),
      [
        ['Zoë/🎬', 'missing'],
        ['Phone 3', 'imported']
      ]
    )

    await rig.pairPhone(cameras[0])
    await rig.waitForCompletion()
    await waitForCut(rig, '1:100 2:150')
    const mediaNames = [`${NAME}_Cam-1_Zoe.mp4`, `${NAME}_Cam-2_Phone-3.mp4`]
    assert.deepEqual(await rig.listFileNames(), [...mediaNames, ...TIMELINE_NAMES, 'tallycut.json'])
    for (const index of [0, 1]) {
      await rig.assertIdentical(cameras[index], recordings[index], `${NAME}/${mediaNames[index]}`)
    }

    await trimTake()
    await waitForCut(rig, '1:100 2:100')
    await rig.importAll()
    await rig.waitForCompletion()
    assert.equal(rig.appendedBytes, recordings[0].sizeBytes + recordings[1].sizeBytes, 'a file was fetched twice')
  })

  test('an edit that its host deleted is reported as unavailable, and the cameras still import', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras: [camera], recordings: [{ take }] } = await addShoot(rig)
    await host.controllers.takes.deleteTake(take.id)
    for (const phone of [host, camera]) await rig.pairPhone(phone)
    await rig.importAll()

    await waitForCut(rig, '1:250')
    await waitUntil(() => getGroup(rig).absentEditStatus === 'unavailable')
    assert.equal(getGroup(rig).canStop, false)
  })

  test('a take has its own length, although a camera kept rolling', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras } = await addShoot(rig, { frameCount: 50, durationMs: 2000 })
    for (const phone of [host, ...cameras]) await rig.pairPhone(phone)
    await waitUntil(() => getGroup(rig)?.host && rig.listStatuses().join() === 'available,available')
    assert.equal(getGroup(rig).durationMs, 2000)
  })

  test('a file is declared at the rate that its phone recorded, not at the measured one', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    await phone.addClip({ take: { fps: 29.97 }, fps: 30 })
    await rig.pairPhone(phone)
    await rig.importAll()
    await rig.waitForCompletion()
    assert.match(await readFile(join(getGroup(rig).directory, TIMELINE_NAMES[0]), 'utf8'), /frameDuration="1\/30s"/)
  })

  test('solo takes, photos and damaged files import, and only the chosen ones', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    const solo = await phone.addClip({ take: { fps: 240 } })
    const damaged = await phone.addClip({ take: { number: 2 }, status: 'damaged' })
    const photo = await phone.addClip({
      type: 'photo', format: 'HEIF', path: 'photos/a.HEIC', createdAt: '2027-01-09T08:05:00.000Z'
    })
    const unchosen = await phone.addClip({ take: { number: 3 } })
    await phone.addClip({ take: { number: 4 }, status: 'recording' })
    for (const { path } of [damaged, photo]) await phone.services.mediaStore.put(path, Buffer.from('no boxes'))

    await rig.pairPhone(phone)
    await waitUntil(() => rig.getState().groups.length === 4)
    await rig.actions.importGroups(rig.getState().groups.filter(({ number }) => number !== 3).map(({ id }) => id))
    await waitUntil(() => rig.getState().groups.every(({ isRequested }) => !isRequested) && hasCopy(phone, photo))

    assert.deepEqual(await readdir(rig.outputDirectory), [NAME, '2027-01-08_Take-2', '2027-01-09_Photos'])
    await rig.assertIdentical(phone, solo, `${NAME}/${NAME}_Phone-1.mp4`)
    await rig.assertIdentical(phone, damaged, '2027-01-08_Take-2/2027-01-08_Take-2_Phone-1.mp4')
    await rig.assertIdentical(phone, photo, '2027-01-09_Photos/2027-01-09_08-05-00_Phone-1.heic')
    assert.equal(rig.getState().groups.find(({ number }) => number === 2).problem.code, 'import/unreadable-video')
    assert.deepEqual(rig.getState().groups.filter(({ isNew }) => isNew).map(({ number }) => number), [3])
    assert.deepEqual([solo, unchosen].map((recording) => hasCopy(phone, recording)), [true, false])
    const { videoItems } = readXmeml(await readFile(join(rig.outputDirectory, NAME, TIMELINE_NAMES[1]), 'utf8'))
    assert.deepEqual(videoItems.map(({ frameCount }) => frameCount), [600])
  })

  test('a user’s directory, file, changed timeline and unreadable manifest are never overwritten', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras: [, camera], recordings, trimTake } = await addShoot(rig)
    const userPaths = [`${NAME}/tallycut.json`, `${NAME}_2/${NAME}_Cam-2_Phone-3.mp4`, `${NAME}_2/${TIMELINE_NAMES[1]}`]
      .map((path) => join(rig.outputDirectory, path))

    await mkdir(join(rig.outputDirectory, NAME))
    await writeFile(userPaths[0], 'user data')
    await rig.pairPhone(host)
    await rig.importAll()
    await writeFile(userPaths[1], 'user data')
    await rig.pairPhone(camera)
    await waitForCut(rig, '2:250')
    await writeFile(userPaths[2], 'user data')
    await trimTake()
    await waitForCut(rig, '2:200', `${NAME}_Premiere_2.xml`)

    for (const path of userPaths) assert.equal(await readFile(path, 'utf8'), 'user data')
    await rig.assertIdentical(camera, recordings[1], `${NAME}_2/${NAME}_Cam-2_Phone-3_2.mp4`)
    assert.deepEqual(rig.getState().notices.map(({ code }) => code), ['import/unreadable-manifest'])
  })

  test('a renamed directory is followed, and a deleted file is fetched again only on request', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    const recording = await phone.addClip()
    await rig.pairPhone(phone)
    await rig.importAll()
    await rig.waitForCompletion()

    const mediaPath = join(rig.outputDirectory, 'Interview', `${NAME}_Phone-1.mp4`)
    await rename(join(rig.outputDirectory, NAME), join(rig.outputDirectory, 'Interview'))
    await rig.actions.scanLibrary()
    await waitUntil(async () => fileURLToPath((await readCut(rig))[0].url) === mediaPath)

    await rm(mediaPath)
    await rig.actions.scanLibrary()
    assert.deepEqual([rig.listStatuses(), rig.appendedBytes], [['moved'], recording.sizeBytes])
    assert.equal(getGroup(rig).isNew, false)
    await rig.importAll()
    await rig.waitForCompletion()
    await rig.assertIdentical(phone, recording, `Interview/${NAME}_Phone-1.mp4`)
  })
})
