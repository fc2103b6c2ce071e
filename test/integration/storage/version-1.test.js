import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { cp, readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { test } from 'node:test'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { selectMonitoringSettings } from '#core/capture/monitoring/monitoring-slice.js'
import { selectPhotoPreferences } from '#core/capture/photos/photos-slice.js'
import { loadIdentityKeyPair } from '#core/link/handshake/device-identity.js'
import { selectLocalDevice, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { selectEntitlement, selectEntitlementCache } from '#core/device/entitlement/entitlement-slice.js'
import { buildSegments } from '#core/editing/editor/segments.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { selectTakeById, selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectVaultSettings } from '#core/library/vault/vault-slice.js'
import { selectRollingTake, selectSessionPreferences } from '#core/shoot/session/session-selectors.js'
import { createNodeServices } from '#desktop/services/node-services.js'
import { loadTypedTransport } from '#desktop/transports/address-transports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import {
  addFixtureDevice, FIXTURE_DIRECTORY, getRecordData, readFileTree, readPhoneFixture
} from '#test/support/stored-fixtures.js'
import { createCheckedRig } from '#test/support/test-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

// Another seed than the fixtures were made with, so that new ids differ from theirs.
const RIG_OPTIONS = { seed: 'version-1' }

// Where the running app holds each kind of record.
const SELECTORS_BY_KEY_PREFIX = {
  'camera-settings': selectCameraPreferences,
  'local-device': selectLocalDevice,
  'monitoring-settings': selectMonitoringSettings,
  'photo-settings': selectPhotoPreferences,
  'session-preferences': selectSessionPreferences,
  'switcher-settings': (state) => state.switcherSettings,
  'vault-settings': selectVaultSettings,
  'voice-settings': (state) => state.voice,
  'shoot-history': (state) => state.membership,
  'deleted-take': (state, id) => selectTakeById(state, id) === undefined,
  'session-checkpoint': (state) => ({ role: state.membership.role, rollingTake: selectRollingTake(state) }),
  devices: selectTrustedDevices,
  entitlement: selectEntitlementCache,
  lut: (state, id) => state.luts.entities[id],
  recording: (state, id) => state.recordings.entities[id],
  take: selectTakeById
}

function selectRecord (device, key) {
  const [prefix, id] = key.split('/')
  return device.select(SELECTORS_BY_KEY_PREFIX[prefix], id)
}

/** Omits the fields that a launch changes: the time, and the state of an unfinished recording. */
function omitChangingFields (key, data) {
  if (key === 'session-checkpoint') return { role: data.role, rollingTake: data.rollingTake }
  if (data.seat) return { ...data, seat: { code: data.seat.code, expiresAt: data.seat.expiresAt } }
  return data.status === 'recording' ? { id: data.id, createdAt: data.createdAt } : data
}

/** A later version may have more properties than `expected`. */
function assertContains (actual, expected, path) {
  if (typeof expected !== 'object' || expected === null) return assert.equal(actual, expected, `${path} is ${actual}`)
  if (Array.isArray(expected)) assert.equal(actual?.length, expected.length, `${path}.length is ${actual?.length}`)
  for (const [key, value] of Object.entries(expected)) assertContains(actual?.[key], value, `${path}.${key}`)
}

for (const [name, expectedTier] of [['lead', 'pro'], ['camera', 'lent']]) {
  test(`every record of a version 1 ${name} opens whole, also after a second launch`, async (context) => {
    const fixture = readPhoneFixture(name)
    const device = await addFixtureDevice(createCheckedRig(context, RIG_OPTIONS), fixture)

    for (let launchCount = 0; launchCount < 2; launchCount++) {
      for (const key of Object.keys(fixture.keyValueStore)) {
        assertContains(selectRecord(device, key), omitChangingFields(key, getRecordData(fixture, key)), key)
      }
      assert.equal(device.select(selectEntitlement).tier, expectedTier)
      assert.ok(!device.listShownNoticeCodes().includes('storage/unreadable-record'))
      await device.restartApp()
    }
  })

  test(`every finished file of a version 1 ${name} reads as it did, the vault's after an unlock`, async (context) => {
    const fixture = readPhoneFixture(name)
    const rig = createCheckedRig(context, RIG_OPTIONS)
    const device = await addFixtureDevice(rig, fixture, { elapsedMs: 86_400_000 })
    await rig.time.advanceClock(10_000)
    await device.controllers.vault.unlockVault()

    const { mediaStore } = device.runtime.services
    const readBytes = async (path) => mediaStore.readRange(path, 0, await mediaStore.getSizeBytes(path))
    const finishedPaths = Object.keys(fixture.keyValueStore).map((key) => getRecordData(fixture, key))
      .filter(({ status }) => status !== 'recording')
      .flatMap(({ path, filePath, clips = [] }) => path ?? filePath ?? clips.map(({ proxyPath }) => proxyPath))
    const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')
    assert.ok(Object.keys(fixture.plaintextSha256).every((path) => finishedPaths.includes(path)))
    for (const path of finishedPaths) {
      const expectedSha256 = fixture.plaintextSha256[path] ?? computeSha256(new Map(fixture.files).get(path))
      assert.equal(computeSha256(await readBytes(path)), expectedSha256, path)
    }
  })
}

for (const journalOwner of ['lead', 'camera']) {
  test(`version 1 phones reconnect and finish their take from the ${journalOwner}'s journal`, async (context) => {
    const rig = createCheckedRig(context, RIG_OPTIONS)
    for (const name of ['lead', 'camera']) {
      const fixture = readPhoneFixture(name)
      const files = fixture.files.filter(([path]) => name === journalOwner || !path.endsWith('.jsonl'))
      await addFixtureDevice(rig, { ...fixture, files })
    }
    const [lead] = rig.devices
    const getTake = () => lead.select(selectTakesNewestFirst)[0]
    await rig.time.advanceClock(10_000)
    await lead.controllers.session.stopTake()
    await rig.time.advanceUntil(() => getTake().status === 'ready')

    const { number, switches, markers, clips } = getTake()
    assert.deepEqual(
      { number, switchSlots: switches.map(({ slot }) => slot), markerCount: markers.length },
      { number: 3, switchSlots: [2, 1], markerCount: 1 }
    )
    assert.deepEqual(clips.filter(({ offsetMs }) => Math.abs(offsetMs) < 34).map(({ slot }) => slot).sort(), [1, 2])
  })
}

test('a version 1 edit has the same segments, and exports', async (context) => {
  const rig = createCheckedRig(context, RIG_OPTIONS)
  const lead = await addFixtureDevice(rig, readPhoneFixture('lead'), { elapsedMs: 86_400_000 })
  const take = lead.select(selectTakesNewestFirst).at(-1)
  await rig.time.advanceUntilSettled(lead.controllers.exporter.startExport(take.id))

  assert.deepEqual(
    buildSegments(take).map(({ slot, startFrame, endFrame }) => [slot, startFrame, endFrame]),
    [[1, 5, 20], [2, 20, 40], [2, 51, 74], [1, 74, 112]]
  )
  assert.equal(lead.services.photoLibrary.files.length, 1)
})

test('a version 1 desktop keeps its phones and imports', async (context) => {
  const rig = await createDesktopRig(context)
  const libraryDirectory = join(FIXTURE_DIRECTORY, 'desktop/library')
  await cp(join(FIXTURE_DIRECTORY, 'desktop/state'), join(rig.directory, 'state'), {
    recursive: true,
    // Nothing listens on the stored ports any more, so the companion must not dial them.
    filter: (path) => basename(path) !== 'typed-addresses'
  })
  await cp(libraryDirectory, rig.outputDirectory, { recursive: true })
  await rig.startCompanion()
  await waitUntil(() => rig.getState().groups.length === 4)

  const { phones, notices } = rig.getState()
  assert.deepEqual(phones.map(({ name, isPaired }) => [name, isPaired]), [['Studio “A”', true], ['Side 🎬', true]])
  assert.deepEqual([rig.listStatuses(), notices], [Array(6).fill('imported'), []])
  for (const [path, bytes] of readFileTree(libraryDirectory)) {
    const storedBytes = await readFile(join(rig.outputDirectory, path))
    if (/\.(mp4|jpg)$/.test(path)) assert.deepEqual(storedBytes, bytes, path)
    if (!path.endsWith('.json')) continue
    const { header, host, files } = JSON.parse(bytes).data
    assertContains(JSON.parse(storedBytes).data, { header, host, files }, path)
  }
})

test('a version 1 desktop keeps its identity and its typed addresses', async () => {
  const { clock, crypto, keyValueStore, secretStore } =
    createNodeServices({ stateDirectory: join(FIXTURE_DIRECTORY, 'desktop/state') })
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: assert.fail })
  const { publicKey } = await loadIdentityKeyPair({ secretStore, crypto })
  const { listEndpoints } = await loadTypedTransport({ clock, recordStore })

  const pairedDesktop = getRecordData(readPhoneFixture('lead'), 'devices').find(({ kind }) => kind === 'desktop')
  assert.equal(Buffer.from(publicKey).toString('hex'), pairedDesktop.publicKey)
  assert.deepEqual((await listEndpoints()).map(({ address }) => address.split(':')[0]), ['127.0.0.1', '127.0.0.1'])
})

const INVALID_SETTINGS = [
  ['camera-settings', { wbKelvin: 1e6 }, { wbKelvin: 'auto' }],
  ['camera-settings', { codec: undefined }, { codec: 'HEVC' }],
  ['monitoring-settings', { zebraIre: '85' }, { zebraIre: 95 }],
  ['monitoring-settings', { tools: { grid: true, zebras: 1 } }, { tools: { grid: true, zebras: false } }],
  ['photo-settings', { mp: 13 }, { mp: 12 }],
  ['session-preferences', { soloTakeCount: -1 }, { soloTakeCount: 0 }],
  ['shoot-history', { labels: null }, { labels: {} }],
  ['shoot-history', { slots: null }, { slots: {} }],
  ['switcher-settings', { minShotMs: 1 }, { minShotMs: 2000 }],
  ['vault-settings', { isEnabled: 'no' }, { isEnabled: true }],
  ['voice-settings', { isEnabled: 'yes' }, { isEnabled: false }]
]

test('switcher settings that 1.1.0 stored at version 1 open whole, and are saved at version 2', async (context) => {
  const fixture = readPhoneFixture('lead')
  const key = 'switcher-settings'
  const data = { ...getRecordData(fixture, key), view: 'grid', countdownMs: 3000 }
  fixture.keyValueStore[key] = JSON.stringify({ formatVersion: 1, data })
  const device = await addFixtureDevice(createCheckedRig(context, RIG_OPTIONS), fixture)
  await device.controllers.switcherSettings.updateSettings({})

  assert.deepEqual(JSON.parse(device.services.keyValueStore.items.get(key)), { formatVersion: 2, data })
})

for (const [key, invalidValues, expectedValues] of INVALID_SETTINGS) {
  test(`an invalid ${Object.keys(invalidValues)} in ${key} falls back alone`, async (context) => {
    const fixture = readPhoneFixture('lead')
    const data = getRecordData(fixture, key)
    fixture.keyValueStore[key] = JSON.stringify({ formatVersion: 1, data: { ...data, ...invalidValues } })
    const device = await addFixtureDevice(createCheckedRig(context, RIG_OPTIONS), fixture)

    assertContains(selectRecord(device, key), { ...data, ...expectedValues }, key)
    assert.match(device.listShownNoticeCodes().join(), /unreadable/)
  })
}
