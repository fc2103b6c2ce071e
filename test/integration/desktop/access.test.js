// Who may reach a phone's recordings.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { createDesktopHub } from '#core/library/desktop-access/desktop-protocol.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'
import { requestReconnect } from '#core/link/handshake/reconnect-exchange.js'
import { openSetupChannel } from '#core/link/handshake/setup-channel.js'
import { connectTcp } from '#desktop/tcp/tcp-client.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

/** Connects with the key of the test device `client`, claiming to be a desktop. */
async function connectAsDesktop (client, phone) {
  const { clock, crypto } = client.services
  const link = { connect: (options) => connectTcp({ ...options, clock }) }
  const channel = await openSetupChannel({
    link,
    clock,
    address: `127.0.0.1:${phone.port}`,
    signal: new AbortController().signal
  })
  const identity = { ...client.controllers.devices.getIdentity('desktop'), kind: 'desktop' }
  return (await requestReconnect({ channel, crypto, identity, deviceId: phone.id, isTrusted: () => true })).connection
}

function trustDevice (phone, client, kind) {
  const publicKey = Buffer.from(client.controllers.devices.getIdentity('camera').keyPair.publicKey).toString('hex')
  return phone.controllers.devices.saveTrustedDevice({ deviceId: client.id, name: client.name, kind, publicKey })
}

describe('access', { concurrency: true }, () => {
  test('an unknown device, and a phone that is paired for shoots, are refused', async (context) => {
    const rig = await createDesktopRig(context)
    const [phone, client] = [await rig.addPhone(), await rig.addPhone()]
    await assert.rejects(connectAsDesktop(client, phone), { code: 'pairing/not-paired' })
    await trustDevice(phone, client, 'phone')
    await assert.rejects(connectAsDesktop(client, phone), { code: 'pairing/not-paired' })
  })

  test('a paired desktop gets only listed recordings, and only while the page is open', async (context) => {
    const rig = await createDesktopRig(context)
    const [phone, client] = [await rig.addPhone(), await rig.addPhone()]
    const [finished, rolling] = [await phone.addClip(), await phone.addClip({ status: 'recording' })]
    await trustDevice(phone, client, 'desktop')
    const hub = createDesktopHub(client.services)
    const receiver = createFileReceiver({ ...client.services, hub })
    const fetchFile = (fileId) => receiver.receiveFile({ deviceId: phone.id, fileId, path: 'copy' })
    hub.attachConnection(await connectAsDesktop(client, phone))

    for (const fileId of [rolling.id, finished.path, '__proto__']) {
      await assert.rejects(fetchFile(fileId), { code: 'file/unavailable' })
    }
    assert.equal((await fetchFile(finished.id)).sizeBytes, finished.sizeBytes)
    assert.deepEqual([phone.runtime.hub.listPeers(), phone.services.system.state.isKeptAwake], [[], true])

    phone.controllers.desktopAccess.closeAccess()
    await waitUntil(() => hub.listPeers().length === 0)
    assert.deepEqual([phone.isListening(), phone.services.system.state.isKeptAwake], [false, false])
  })

  test('a code that the phone rejects stores nothing on either side', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    await phone.addClip()
    await rig.actions.addAddress(`127.0.0.1:${phone.port}`)
    await rig.startPairing(phone)
    rig.actions.confirmCode()
    phone.controllers.desktopAccess.reportCodeMismatch()
    await waitUntil(() => rig.getState().pairing.problem?.code === 'pairing/codes-differ')
    assert.deepEqual(
      [phone.getState().devices.trustedDevices, rig.findPhone(phone).isKnown, rig.getState().groups],
      [[], false, []]
    )
  })

  test('after either side deletes the other they are disconnected, and can pair again', async (context) => {
    const rig = await createDesktopRig(context)
    const phone = await rig.addPhone()
    await rig.pairPhone(phone)
    await phone.controllers.devices.deleteTrustedDevice(phone.getState().devices.trustedDevices[0].id)
    await waitUntil(() => !rig.findPhone(phone).isPaired)
    await rig.pairPhone(phone)
    await rig.actions.deletePhone(phone.id)
    await waitUntil(() => Object.keys(phone.getState().desktopAccess.transportsByDeviceId).length === 0)
    await rig.pairPhone(phone)
  })
})
