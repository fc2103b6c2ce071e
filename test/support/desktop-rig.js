// The companion on a temporary directory, with phones on loopback. It runs in real time, so its tests should run
// concurrently. It has only the transports that a test passes to it.

import assert from 'node:assert/strict'
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createRealTime } from '#bench/support/real-time.js'
import { startCompanion } from '#desktop/companion.js'
import { createNodeServices } from '#desktop/services/node-services.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'

import { addDesktopPhone } from './desktop-phone.js'
import { createTestRig } from './test-rig.js'
import { waitUntil } from './wait-until.js'

/** `context.after` receives the clean-up, which fails if either side logged a defect. */
export async function createDesktopRig (context) {
  const directory = await mkdtemp(join(tmpdir(), 'tallycut-'))
  const [stateDirectory, outputDirectory] = ['state', 'Mes vidéos'].map((name) => join(directory, name))
  const phoneRig = createTestRig({ time: createRealTime() })
  const { fileStore, ...services } = createNodeServices({ stateDirectory, logger: createFakeLogger() })

  /** `rig.beforeAppend` can delay or fail each write of a recording. */
  async function append (path, bytes) {
    if (path.endsWith('.part')) {
      await rig.beforeAppend?.()
      rig.appendedBytes += bytes.length
    }
    await fileStore.append(path, bytes)
  }

  /** `rig.beforeRead` can observe or delay each read of a file. */
  async function readRange (path, offset, length) {
    await rig.beforeRead?.(path, offset)
    return fileStore.readRange(path, offset, length)
  }

  const rig = {
    directory,
    outputDirectory,
    services,
    appendedBytes: 0,
    shell: { openLocation: context.mock.fn(async () => {}) },
    addPhone: (options) => addDesktopPhone(phoneRig, options),
    findPhone: ({ id }) => rig.getState().phones.find(({ deviceId }) => deviceId === id),
    listStatuses: () => rig.getState().groups.flatMap(({ sources }) => sources.map(({ status }) => status)),
    listFileNames: async (group = rig.getState().groups[0]) => (await readdir(group.directory)).sort(),

    /** Stops the running companion first. */
    async startCompanion (transports = []) {
      await rig.dispose?.()
      const options = {
        services: { ...services, shell: rig.shell, fileStore: { ...fileStore, append, readRange } },
        stateDirectory,
        outputDirectory
      }
      Object.assign(rig, await startCompanion({ ...options, transports }))
    },

    /** Resolves once both screens show a code. */
    async startPairing (phone) {
      await waitUntil(() => rig.findPhone(phone)?.isFound)
      rig.actions.startPairing(phone.id)
      await waitUntil(
        () => rig.getState().pairing.phase === 'confirming' && phone.getState().desktopAccess.phase === 'confirming'
      )
      assert.equal(rig.getState().pairing.attempt.code, phone.getState().desktopAccess.attempt.code)
    },

    /** With a null `address`, one of the transports must find the phone. */
    async pairPhone (phone, address = phone.getState().desktopAccess.addresses[0]) {
      if (address) await rig.actions.addAddress(address)
      await rig.startPairing(phone)
      for (const { confirmCode } of [rig.actions, phone.controllers.desktopAccess]) confirmCode()
      await waitUntil(() => rig.findPhone(phone).transport)
    },

    async importAll () {
      await waitUntil(() => rig.getState().groups.length > 0)
      await rig.actions.importGroups(rig.getState().groups.map(({ id }) => id))
    },

    waitForCompletion: (timeoutMs) =>
      waitUntil(
        () => rig.getState().groups.every(({ isComplete, isRequested }) => isComplete && !isRequested),
        timeoutMs
      ),

    async assertIdentical (phone, recording, relativePath) {
      const bytes = await readFile(join(outputDirectory, relativePath))
      assert.ok(
        bytes.equals(await phone.services.mediaStore.get(recording.path)),
        `${relativePath} differs from the original`
      )
    }
  }

  context.after(async () => {
    await rig.dispose()
    for (const { runtime } of phoneRig.devices) runtime.dispose()
    phoneRig.time.dispose()
    await rm(directory, { recursive: true, maxRetries: 3 })
    phoneRig.assertNoErrors()
    assert.deepEqual(services.logger.errors, [])
  })
  await rig.startCompanion()
  return rig
}
