// What the companion says and keeps when a phone no longer lists a part of a take or of a project.

import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { describe, test } from 'node:test'

import { formatSourceStatus, listGroupNotes } from '#desktop/page/group-texts.js'
import { getGroup } from '#test/support/desktop-imports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { addDeckShoot, readTimelineTexts } from '#test/support/desktop-shoot.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { waitUntil } from '#test/support/wait-until.js'

/** Leaves the companion with the phone's catalog from before its next take. */
async function connectOnce (rig, phone) {
  await phone.addClip({ take: { number: 9, createdAt: '2027-01-01T12:00:00.000Z' } })
  await rig.pairPhone(phone)
  await waitUntil(() => rig.getState().groups.length === 1)
  phone.controllers.desktopAccess.closeAccess()
  await waitUntil(() => !rig.findPhone(phone).transport)
}

async function importNewestGroup (rig, phone) {
  await rig.pairPhone(phone)
  await waitUntil(() => rig.getState().groups.length === 2)
  await rig.actions.importGroups([getGroup(rig).id])
}

/** A take whose only camera has not told its host which clips it has. */
async function addUnlistedTake (host, camera) {
  const take = buildReadyTake({ hostRole: 'deck', clips: [{ slot: 1 }] })
  Object.assign(take.cameras[0], { deviceId: camera.id, isClipListFinal: false })
  await host.controllers.takes.createTake({ ...take, clips: [] })
  return take
}

describe('absent parts', { concurrency: true }, () => {
  test('a host’s earlier catalog does not show that it deleted a later take', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras: [camera], addTake } = await addDeckShoot(rig)
    await connectOnce(rig, host)
    await addTake()
    await importNewestGroup(rig, camera)
    assert.deepEqual(listGroupNotes(getGroup(rig)).map(({ title }) => title),
      ['Still missing: the edit from the Lead or Deck'])
  })

  test('a camera’s earlier catalog does not show that it has nothing of a later take', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras: [camera] } = await addDeckShoot(rig)
    await connectOnce(rig, camera)
    await camera.addClip({ take: await addUnlistedTake(host, camera), host })
    await importNewestGroup(rig, host)
    assert.deepEqual(getGroup(rig).sources.map(formatSourceStatus), ['Not connected'])

    camera.controllers.desktopAccess.openAccess()
    await waitUntil(() => getGroup(rig).isComplete && getGroup(rig).sources[0].fileCount === 1)
  })

  test('a connected camera without a recording is not called imported', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, cameras: [camera] } = await addDeckShoot(rig)
    await addUnlistedTake(host, camera)
    for (const phone of [host, camera]) await rig.pairPhone(phone)
    await waitUntil(() => rig.listStatuses().join() === 'imported')
    assert.deepEqual(getGroup(rig).sources.map(formatSourceStatus), ['No recording'])
  })

  test('deleting an imported take on the host keeps the project’s timelines that have it', async (context) => {
    const rig = await createDesktopRig(context)
    const { host, addTake } = await addDeckShoot(rig)
    const takeIds = [(await addTake()).take.id, (await addTake({ number: 2 })).take.id]
    const projectId = await host.controllers.projects.joinTakes(takeIds)
    const findProject = () => rig.getState().groups.find(({ id }) => id === projectId)
    await rig.pairPhone(host)
    await waitUntil(findProject)
    await rig.actions.importGroups([projectId])
    await waitUntil(() => findProject().hasEveryAngle)
    const { directory } = findProject()
    const expectedTexts = await readTimelineTexts(directory)

    await host.controllers.takes.deleteTake(takeIds[0])
    await waitUntil(() => findProject().takes.length === 1 && findProject().hasEveryAngle)
    const newPath = join(directory, `${basename(directory)}_Premiere_2.xml`)
    await waitUntil(async () => await readFile(newPath, 'utf8').catch(() => ''))
    assert.doesNotMatch(await readFile(newPath, 'utf8'), /Take-1/)
    assert.deepEqual(await readTimelineTexts(directory), expectedTexts)
  })
})
