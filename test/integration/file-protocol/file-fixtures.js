// One camera that serves the file id `proxy`, and one host that downloads it.

import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'

import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'
import { createFileSender } from '#core/link/file-protocol/file-sender.js'
import { createLinkRig } from '#test/support/link-rig.js'

export const SOURCE_PATH = 'source.mp4'
export const DESTINATION_PATH = 'destination.mp4'

export const generateBytes = (outputLength) => createHash('shake128', { outputLength }).digest()

/** `createServices(role)` replaces services of either device. Any other option goes to `createLinkRig`. */
export async function setUpTransfer ({ sizeBytes = 0, createServices = () => {}, ...options } = {}) {
  const rig = createLinkRig({ bytesPerSecond: 2e6, ...options })
  const [host, camera] = ['deck', 'camera'].map((role) => rig.addDevice(role, createServices(role)))
  const source = { path: SOURCE_PATH, isComplete: () => true }
  const startSender = () =>
    createFileSender({ ...camera, resolveSource: ({ fileId }) => fileId === 'proxy' && source.path ? source : null })
  const receiversByHub = new Map()
  let sentBytes = 0

  await camera.mediaStore.put?.(SOURCE_PATH, generateBytes(sizeBytes))
  rig.wifi.onBytes(({ source: link, bytes }) => { if (link === camera.links.wifi) sentBytes += bytes.length })
  startSender()
  await rig.connectDevices(camera, host)

  function receiveFile (receiveOptions) {
    if (!receiversByHub.has(host.hub)) receiversByHub.set(host.hub, createFileReceiver(host))
    const defaults = { deviceId: camera.id, fileId: 'proxy', path: DESTINATION_PATH }
    return receiversByHub.get(host.hub).receiveFile({ ...defaults, ...receiveOptions })
  }

  async function assertIdenticalCopy (download) {
    const result = await rig.time.advanceUntilSettled(download)
    const expectedBytes = await camera.mediaStore.get(SOURCE_PATH)
    const sha256 = createHash('sha256').update(expectedBytes).digest('hex')
    assert.deepEqual(result, { sizeBytes: expectedBytes.length, sha256 })
    assert.equal(Buffer.compare(await host.mediaStore.get(DESTINATION_PATH), expectedBytes), 0)
    rig.assertNoErrors()
  }

  return { ...rig, host, camera, source, startSender, receiveFile, assertIdenticalCopy, getSentBytes: () => sentBytes }
}
