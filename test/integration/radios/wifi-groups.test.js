import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const [FIRST_SSID, SECOND_SSID] = ['DIRECT-0001-Tallycut', 'DIRECT-0002-Tallycut']

function setUpAndroidPhones (phoneCount) {
  const time = createVirtualTime()
  const radios = createSimulatedRadios({ time })
  const options = { passphrase: 'passphrase', signal: new AbortController().signal }
  return {
    radios,
    phones: Array.from({ length: phoneCount }, () => radios.addPhone({ platform: 'android' })),
    createGroup: ({ link }, ssid) =>
      time.advanceUntilSettled(link.wifi.createGroup({ ...options, ssid, mode: 'direct-5' })),
    joinGroup: ({ link }, ssid) =>
      time.advanceUntilSettled(link.wifi.joinGroup({ ...options, ssid, isRecording: () => false }))
  }
}

test('an owner replaces its group at the first attempt', async () => {
  const { radios, phones: [owner], createGroup } = setUpAndroidPhones(1)
  await createGroup(owner, FIRST_SSID)
  await createGroup(owner, SECOND_SSID)
  assert.deepEqual(radios.listGroups().map(({ ssid }) => ssid), [SECOND_SSID])
})

test('a client moves between groups without the station prompt', async () => {
  const { radios, phones: [firstOwner, secondOwner, client], createGroup, joinGroup } = setUpAndroidPhones(3)
  await createGroup(firstOwner, FIRST_SSID)
  await createGroup(secondOwner, SECOND_SSID)
  await joinGroup(client, FIRST_SSID)
  await joinGroup(client, SECOND_SSID)
  const joinedGroups = radios.listGroups().filter(({ addresses }) => addresses.has(client.device))
  assert.deepEqual(joinedGroups.map(({ ssid }) => ssid), [SECOND_SSID])
  assert.equal(client.device.joinPromptCount, 0)
})
