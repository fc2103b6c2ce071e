import assert from 'node:assert/strict'
import { readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'

import { getCompanionText } from '#desktop/page/companion-texts.js'
import { listGroupNotes } from '#desktop/page/group-texts.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

process.env.TZ = 'UTC'

const MEDIA_PATH = '2027-01-08_Take-1/2027-01-08_Take-1_Phone-1.mp4'

const listProblemTitles = (rig) => rig.getState().groups.flatMap(({ sources }) => sources)
  .filter(({ problem }) => problem).map(({ problem }) => getCompanionText(problem).title)

async function setUpImport (context, clipOptions) {
  const rig = await createDesktopRig(context)
  const phone = await rig.addPhone()
  const recording = await phone.addClip(clipOptions)
  return { rig, phone, recording }
}

/** Resolves once the companion has stored a part of the file. */
async function fillDiskDuringImport (context) {
  const { rig, phone, recording } = await setUpImport(context, { sizeBytes: 6e6 })
  rig.beforeAppend = () => {
    if (rig.appendedBytes > 0) {
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' })
    }
  }
  await rig.pairPhone(phone)
  await rig.importAll()
  await waitUntil(() => listProblemTitles(rig).includes('The disk is full'))
  return { rig, phone, recording }
}

describe('import faults', { concurrency: true }, () => {
  test('a full disk is reported, and the import continues from its last byte once there is space', async (context) => {
    const { rig, phone, recording } = await fillDiskDuringImport(context)
    assert.deepEqual(await rig.listFileNames(), [`incomplete-${recording.id}.part`, 'tallycut.json'])
    assert.equal(phone.getState().recordings.entities[recording.id].hasCopy, false)
    rig.beforeAppend = null
    await rig.waitForCompletion()
    await rig.assertIdentical(phone, recording, MEDIA_PATH)
    assert.equal(rig.appendedBytes, recording.sizeBytes)
  })

  test('a file that cannot fit is refused before its first byte', async (context) => {
    const { rig, phone, recording } = await setUpImport(context)
    await phone.controllers.recordings.library.updateRecording(recording.id, { sizeBytes: 1e15 })
    await rig.pairPhone(phone)
    await rig.importAll()
    await waitUntil(() => listProblemTitles(rig).includes('The disk is full'))
    assert.equal(rig.appendedBytes, 0)
  })

  test('a restarted companion resumes its import, and a stopped import keeps its bytes', async (context) => {
    const { rig, phone, recording } = await fillDiskDuringImport(context)
    await rig.actions.stopImport(rig.getState().groups[0].id)
    assert.deepEqual(rig.listStatuses(), ['available'])
    await rig.importAll()
    await rig.startCompanion()
    rig.beforeAppend = null
    await waitUntil(() => rig.listStatuses().includes('imported'))
    await rig.assertIdentical(phone, recording, MEDIA_PATH)
    assert.equal(rig.appendedBytes, recording.sizeBytes)
  })

  test('a restarted companion says that a take has no file yet, until its phone connects', async (context) => {
    const { rig, phone } = await fillDiskDuringImport(context)
    const listNoteTitles = () => listGroupNotes(rig.getState().groups[0]).map(({ title }) => title)
    assert.deepEqual(listNoteTitles(), [])

    await phone.controllers.desktopAccess.closeAccess()
    await rig.startCompanion()
    await waitUntil(() => rig.getState().groups.length > 0)
    assert.deepEqual(listNoteTitles(), ['Nothing is imported yet'])
  })

  test('a damaged partial file fails the hash check and is fetched again', async (context) => {
    const { rig, phone, recording } = await fillDiskDuringImport(context)
    await writeFile(join(rig.getState().groups[0].directory, `incomplete-${recording.id}.part`), 'damage', {
      flag: 'r+'
    })
    rig.beforeAppend = null
    await rig.waitForCompletion()
    await rig.assertIdentical(phone, recording, MEDIA_PATH)
  })

  test('vault files wait for the unlock and a lost file is reported, while the others import', async (context) => {
    const { rig, phone, recording } = await setUpImport(context)
    const [secondVaultFile, lostFile] = await Promise.all(
      [2, 3, 4].map((number) => phone.addClip({ take: { number } }))
    )
    const { mediaStore } = phone.services
    const plaintext = await mediaStore.get(recording.path)
    await mediaStore.remove(lostFile.path)
    await phone.controllers.vault.setEnabled(true)
    for (const { id } of [recording, secondVaultFile]) {
      await phone.controllers.recordings.library.updateRecording(id, { isInVault: true })
    }
    await waitUntil(() => phone.getState().vault.encryptedPaths.length === 2)
    await rig.pairPhone(phone)
    await rig.importAll()
    await waitUntil(() => rig.listStatuses().sort().join() === 'failed,failed,failed,imported')
    assert.deepEqual([...new Set(listProblemTitles(rig))].sort(), [
      'The phone could not read a file',
      'Unlock the vault on the phone'
    ])

    await phone.controllers.vault.unlockVault()
    await waitUntil(() => rig.listStatuses().sort().join() === 'failed,imported,imported,imported')
    assert.ok((await readFile(join(rig.outputDirectory, MEDIA_PATH))).equals(plaintext))
  })

  test('a moved output directory is reported as moved, and the import works once it is back', async (context) => {
    const { rig, phone } = await setUpImport(context)
    await rig.pairPhone(phone)
    await rename(rig.outputDirectory, join(rig.directory, 'moved'))
    await rig.importAll()
    assert.deepEqual(rig.getState().notices.map((notice) => getCompanionText(notice).title),
      ['The import folder was moved, renamed or deleted'])

    await rename(join(rig.directory, 'moved'), rig.outputDirectory)
    await rig.importAll()
    await rig.waitForCompletion()
    assert.deepEqual(rig.getState().notices, [])
  })

  test('a catalog with a value that could become a path is refused whole', async (context) => {
    const { rig, phone } = await setUpImport(context, { path: 'clip./x/y' })
    await rig.pairPhone(phone)
    await waitUntil(() => rig.findPhone(phone).problem)
    assert.deepEqual([rig.findPhone(phone).problem.code, rig.getState().groups], ['phone/version-mismatch', []])
  })
})
