// Steps that import from a host or a directory in a desktop rig, and selectors for the result on the page and phones.

import assert from 'node:assert/strict'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'

import { selectImportedRecordings } from '#core/library/copies/copy-selectors.js'
import { describeImportResult } from '#desktop/page/group-texts.js'

import { createDesktopRig } from './desktop-rig.js'
import { addDeckShoot } from './desktop-shoot.js'
import { waitUntil } from './wait-until.js'

// Larger than the two byte ranges that a fingerprint hashes, so the middle of the file is outside them.
export const LARGE_FILE_BYTES = 2.5e6

export const getGroup = (rig) => rig.getState().groups[0]
export const countImported = (phone) => phone.select(selectImportedRecordings).length
export const waitForResult = (rig, label) => waitUntil(() => describeImportResult(getGroup(rig))?.label === label)

export async function importFromHost (context, takeFields) {
  const rig = await createDesktopRig(context)
  const shoot = await addDeckShoot(rig)
  const takeParts = await shoot.addTake(takeFields)
  await rig.pairPhone(shoot.host)
  await rig.importAll()
  await waitForResult(rig, 'Imported, with 1080p copies')
  const sourceDirectory = join(rig.directory, 'SSD')
  await mkdir(sourceDirectory)
  return { rig, ...shoot, ...takeParts, sourceDirectory, directory: getGroup(rig).directory }
}

export async function importDirectory (rig, path) {
  await rig.actions.importDirectory(path)
  await waitUntil(() => rig.getState().directoryImport.phase !== 'running')
  const { problem, resultsByOutcome } = rig.getState().directoryImport
  assert.equal(problem, null)
  return Object.fromEntries(Object.entries(resultsByOutcome).map(([outcome, { names }]) => [outcome, names.sort()]))
}
