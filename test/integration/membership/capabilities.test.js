// Shoots in which one device's release has none of the optional features.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'
import { MESSAGE_TYPES } from '#core/message-types.js'
import { selectMixerChannels } from '#core/realtime/mixer/mixer-selectors.js'
import { selectCapabilityProblems } from '#core/realtime/problems/capability-problems.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { collectTake, setUpShoot } from '#test/integration/session/session-fixtures.js'
import { setUpVoiceShoot } from '#test/integration/voice/voice-fixtures.js'

const BASIC_DEVICE = { name: 'Basic', services: { protocol: { ...PROTOCOL, capabilities: [] } } }

const listLinkStates = (device) => device.select(selectMixerChannels).map(({ linkState }) => linkState)
const listNamesByCapability = (device) => PROTOCOL.capabilities
  .map((capability) => device.select(selectCapabilityProblems, capability).map(({ params }) => params.name).join())

/** Returns a `crypto` service that collects the capability of each message that it encrypts. */
function createRecordingCrypto () {
  const crypto = createSeededCrypto('recording')
  const sentCapabilities = new Set()

  function encrypt (options) {
    const capability = MESSAGE_TYPES[/\{"type":"([^"]+)"/.exec(decodeUtf8(options.plaintext))?.[1]]?.capability
    if (capability) sentCapabilities.add(capability)
    return crypto.encrypt(options)
  }
  return { ...crypto, encrypt, sentCapabilities }
}

test('the handshake offers exactly the capabilities that message types require', () => {
  const capabilities = Object.values(MESSAGE_TYPES).map(({ capability }) => capability).filter(Boolean)
  assert.deepEqual(new Set(capabilities), new Set(PROTOCOL.capabilities))
})

test('a camera is sent no message of a feature that it lacks, and still records the take', async (context) => {
  const usedCapabilities = ['copy-reports', 'group-photo', 'mixer', 'previews']
  for (const [camera, expectedCapabilities] of [[{}, usedCapabilities], [BASIC_DEVICE, []]]) {
    const crypto = createRecordingCrypto()
    const shoot = await setUpVoiceShoot(context, {
      host: { services: { crypto } }, cameras: [camera], remotes: [], delaysMs: [150, null]
    })
    const { host } = shoot
    await host.controllers.session.startTake()
    host.controllers.previews.subscribeFrames({ deviceId: shoot.camera.id, onFrame () {}, onLiveChange () {} })
    host.runtime.hub.sendMessage(shoot.camera.id, 'mixer/request', { slots: [2] })
    await shoot.speakPhrase('cheese')

    assert.deepEqual([...crypto.sentCapabilities].sort(), expectedCapabilities)
    assert.deepEqual(
      host.getState().notices.find(({ code }) => code === 'link/capability-missing')?.params,
      camera === BASIC_DEVICE ? { capability: 'group-photo', name: 'Basic' } : undefined
    )
    assert.equal((await collectTake(shoot)).clips.length, 2)
  }
})

test('the host and its Remote name the camera that lacks a feature, until it is updated', async (context) => {
  const { time, host, remote, cameras: [, basicCamera] } =
    await setUpShoot(context, {
      hostRole: 'deck', cameras: [{}, BASIC_DEVICE], remotes: [{}], conditions: { lossRate: 0.1 }
    })
  await time.advanceClock(3000)
  for (const device of [host, remote]) {
    assert.deepEqual(listNamesByCapability(device), Array(PROTOCOL.capabilities.length).fill('Basic'))
    assert.deepEqual(listLinkStates(device), ['ready', 'unsupported'])
  }
  const connections = host.controllers.linkStatus.listConnections()
  assert.deepEqual(connections.map(({ missingCapabilities }) => missingCapabilities), [[], PROTOCOL.capabilities, []])

  basicCamera.services.protocol = PROTOCOL
  await basicCamera.restartApp()
  basicCamera.controllers.membership.resumeLastShoot()
  await time.advanceClock(10_000)
  for (const device of [host, remote]) {
    assert.deepEqual(listNamesByCapability(device), Array(PROTOCOL.capabilities.length).fill(''))
    assert.deepEqual(listLinkStates(device), ['ready', 'ready'])
  }
})

test('a Remote names a host that cannot relay a feature', async (context) => {
  const { remote } = await setUpShoot(context, { hostRole: 'deck', host: BASIC_DEVICE, remotes: [{}] })

  assert.deepEqual(listNamesByCapability(remote), Array(PROTOCOL.capabilities.length).fill('Basic'))
  assert.deepEqual(listLinkStates(remote), ['unsupported'])
})
