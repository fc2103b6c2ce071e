import assert from 'node:assert/strict'
import { test } from 'node:test'

import { chooseRoute } from '#core/peers/route/choose-route.js'

function createDevice (deviceId, ipAddress) {
  const isAndroid = deviceId.startsWith('android')
  const addresses = ipAddress ? [{ ipAddress, prefixLength: 22 }] : []
  const capabilities = { canCreateGroup: isAndroid, hasPeerToPeer: !isAndroid, is5GhzSupported: true }
  return { deviceId, isWifiOn: true, addresses, ...capabilities }
}

const SHARED_NETWORK = { kind: 'shared-network' }
const PEER_TO_PEER = { kind: 'peer-to-peer' }
const [IPHONE_1, IPHONE_2, ANDROID_1, ANDROID_2] =
  ['iphone1', 'iphone2', 'android1', 'android2'].map((id) => createDevice(id))
const IPHONES_ON_ROUTER = [createDevice('iphone1', '10.0.4.9'), createDevice('iphone2', '10.0.4.8')]

const createGroup = (ownerId, mode = 'direct-5') => ({ kind: 'group', ownerId, mode })
const chooseForRig = ([host, ...members], options) =>
  chooseRoute({ host, members, currentRoute: null, group: null, failures: [], ...options })

/** Returns the routes in the order in which they are tried when each fails at `stage`. */
function listAttempts (devices, stage) {
  const failures = []
  while (true) {
    const route = chooseForRig(devices, { failures })
    if (failures.some((failure) => failure.route === route)) return failures.map((failure) => failure.route)
    failures.push({ route, stage, connectedCount: 0 })
  }
}

for (const [rigName, devices, expectedRoute] of [
  ['only iPhones', [IPHONE_1, IPHONE_2], PEER_TO_PEER],
  ['only Android phones', [ANDROID_1, ANDROID_2], createGroup('android1')],
  ['both platforms and an Android host', [ANDROID_1, IPHONE_1, ANDROID_2], createGroup('android1')],
  ['both platforms and an iPhone host', [IPHONE_1, IPHONE_2, ANDROID_2, ANDROID_1], createGroup('android2')],
  ['one 2.4 GHz phone', [ANDROID_1, { ...ANDROID_2, is5GhzSupported: false }], createGroup('android1', 'direct-2.4')],
  ['Wi-Fi off on one phone', [IPHONE_1, { ...ANDROID_1, isWifiOn: false }, ANDROID_2], createGroup('android2')],
  ['Wi-Fi off on its only Android phone', [IPHONE_1, IPHONE_2, { ...ANDROID_1, isWifiOn: false }], PEER_TO_PEER],
  ['no Wi-Fi Direct', [IPHONE_1, { ...ANDROID_1, canCreateGroup: false }], null],
  ['one subnet', [createDevice('iphone1', '10.0.4.9'), createDevice('android1', '10.0.7.250')], SHARED_NETWORK],
  ['adjacent subnets', [createDevice('iphone1', '10.0.4.9'), createDevice('iphone2', '10.0.8.9')], PEER_TO_PEER],
  ['equal addresses', [createDevice('iphone1', '10.0.4.9'), createDevice('iphone2', '10.0.4.9')], PEER_TO_PEER],
  ['one phone off the network', [...IPHONES_ON_ROUTER, createDevice('iphone3')], PEER_TO_PEER]
]) {
  test(`the route for a rig with ${rigName}`, () => assert.deepEqual(chooseForRig(devices), expectedRoute))
}

test('a working route is kept when a preferred one becomes possible', () => {
  assert.deepEqual(chooseForRig(IPHONES_ON_ROUTER, { currentRoute: PEER_TO_PEER }), PEER_TO_PEER)
})

test('the group is not taken for a shared network', () => {
  const devices = [createDevice('android1', '192.168.49.1'), createDevice('iphone1', '192.168.49.7')]
  const failures = [{ route: createGroup('android1'), stage: 'join', connectedCount: 0 }]
  const group = { ownerAddress: '192.168.49.1' }
  assert.deepEqual(chooseForRig(devices, { group, failures }), createGroup('android1', 'direct-2.4'))
})

test('failed joins lead to 2.4 GHz, the next owner and then hotspots', () => {
  const routes = listAttempts([IPHONE_1, ANDROID_1, ANDROID_2], 'join')
  assert.deepEqual(routes.map(({ ownerId, mode }) => `${ownerId} ${mode}`), [
    'android1 direct-5', 'android1 direct-2.4', 'android2 direct-5', 'android2 direct-2.4',
    'android1 hotspot', 'android2 hotspot'
  ])
})

test('a group that was joined but carried no traffic is not tried on another band', () => {
  const routes = listAttempts([IPHONE_1, ANDROID_1], 'connect')
  assert.deepEqual(routes, [createGroup('android1'), createGroup('android1', 'hotspot')])
})

test('once every route has failed, the one that reached most members is used, and a router loses a tie', () => {
  const listFailures = (...counts) =>
    [SHARED_NETWORK, PEER_TO_PEER].map((route, index) => ({ route, stage: 'connect', connectedCount: counts[index] }))
  assert.deepEqual(chooseForRig(IPHONES_ON_ROUTER, { failures: listFailures(2, 1) }), SHARED_NETWORK)
  assert.deepEqual(chooseForRig(IPHONES_ON_ROUTER, { failures: listFailures(1, 1) }), PEER_TO_PEER)
})
