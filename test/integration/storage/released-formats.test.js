// Opens what each release stored. test/integration/desktop/modified-files.test.js opens the version 2 desktop library.

import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { cp, readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { describe, test } from 'node:test'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { selectMonitoringSettings } from '#core/capture/monitoring/monitoring-slice.js'
import { selectPhotoPreferences } from '#core/capture/photos/photos-slice.js'
import { loadIdentityKeyPair } from '#core/link/handshake/device-identity.js'
import { selectClockSeriesById } from '#core/device/clock-evidence/clock-evidence-slice.js'
import { selectLocalDevice, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { selectEntitlement, selectEntitlementCache } from '#core/device/entitlement/entitlement-slice.js'
import { DAY_MS } from '#core/device/entitlement/loan-rules.js'
import { buildSegments } from '#core/editing/editor/segments.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { selectProjectById } from '#core/library/projects/projects-slice.js'
import { selectTakeById, selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectVault, selectVaultSettings } from '#core/library/vault/vault-slice.js'
import { selectRollingTake, selectSessionPreferences } from '#core/shoot/session/session-selectors.js'
import { createNodeServices } from '#desktop/services/node-services.js'
import { loadTypedTransport } from '#desktop/transports/address-transports.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import {
  addFixtureDevice, getFixturePath, getRecordData, readFileTree, readPhoneFixture
} from '#test/support/stored-fixtures.js'
import { createCheckedRig } from '#test/support/test-rig.js'
import { waitUntil } from '#test/support/wait-until.js'

// Another seed than the fixtures were made with, so that new ids differ from theirs.
const RIG_OPTIONS = { seed: 'version-1' }

// A segment is `[slot, startFrame, endFrame]`, as that release's own `buildSegments` returned it.
const RELEASES = [
  { version: 1, rollingTakeNumber: 3, expectedSegments: [[1, 5, 20], [2, 20, 40], [2, 51, 74], [1, 74, 112]] },
  {
    version: 2,
    rollingTakeNumber: 4,
    expectedSegments: [[1, 5, 20], [2, 20, 26], [1, 26, 29], [2, 29, 40], [2, 51, 74], [1, 74, 120]]
  }
]

// Where the running app holds each kind of record.
const SELECTORS_BY_KEY_PREFIX = {
  'camera-settings': selectCameraPreferences,
  'clock-series': selectClockSeriesById,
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
  project: selectProjectById,
  recording: (state, id) => state.recordings.entities[id],
  take: selectTakeById
}

const indexById = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]))

// The records that are not in the Redux store.
const READERS_BY_KEY_PREFIX = {
  'highest-take-number': ({ controllers }) => controllers.takes.getNextTakeNumber() - 1,
  'vault-recovery': (device) => ({ isConfirmed: device.select(selectVault).recoveryStatus === 'confirmed' }),
  diagnostics: ({ controllers }) => indexById(controllers.diagnostics.getEntries())
}

function selectRecord (device, key) {
  const [prefix, ...idSegments] = key.split('/')
  return READERS_BY_KEY_PREFIX[prefix]?.(device) ?? device.select(SELECTORS_BY_KEY_PREFIX[prefix], idSegments.join('/'))
}

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')

async function hashFile ({ runtime: { services: { mediaStore } } }, path) {
  return computeSha256(await mediaStore.readRange(path, 0, await mediaStore.getSizeBytes(path)))
}

/** The part of `data` that `selectRecord` must return. A launch changes the time and an unfinished recording. */
function getExpectedFields (key, data) {
  if (key === 'session-checkpoint') return { role: data.role, rollingTake: data.rollingTake }
  if (key.startsWith('diagnostics/')) return indexById(data)
  if (key.startsWith('vault-recovery/')) return { isConfirmed: data.isConfirmed }
  if (data.seat) return { ...data, seat: { code: data.seat.code, expiresAt: data.seat.expiresAt } }
  return data.status === 'recording' ? { id: data.id, createdAt: data.createdAt } : data
}

/** A later version may have more properties than `expected`. */
function assertContains (actual, expected, path) {
  if (typeof expected !== 'object' || expected === null) return assert.equal(actual, expected, `${path} is ${actual}`)
  if (Array.isArray(expected)) assert.equal(actual?.length, expected.length, `${path}.length is ${actual?.length}`)
  for (const [key, value] of Object.entries(expected)) assertContains(actual?.[key], value, `${path}.${key}`)
}

function definePhoneTests ({ version, rollingTakeNumber, expectedSegments }) {
  for (const [name, expectedTier] of [['lead', 'pro'], ['camera', 'lent']]) {
    test(`every record of the ${name} opens whole, also after a second launch`, async (context) => {
      const fixture = readPhoneFixture(name, version)
      const device = await addFixtureDevice(createCheckedRig(context, RIG_OPTIONS), fixture)

      for (let launchCount = 0; launchCount < 2; launchCount++) {
        for (const key of Object.keys(fixture.keyValueStore)) {
          assertContains(selectRecord(device, key), getExpectedFields(key, getRecordData(fixture, key)), key)
        }
        assert.equal(device.select(selectEntitlement).tier, expectedTier)
        assert.ok(!device.listShownNoticeCodes().includes('storage/unreadable-record'))
        await device.restartApp()
      }
    })

    test(`every finished file of the ${name} reads as it did, the vault's after an unlock`, async (context) => {
      const fixture = readPhoneFixture(name, version)
      const rig = createCheckedRig(context, RIG_OPTIONS)
      const device = await addFixtureDevice(rig, fixture, { elapsedMs: DAY_MS })
      await rig.time.advanceClock(10_000)
      await device.controllers.vault.unlockVault()

      const finishedPaths = Object.keys(fixture.keyValueStore).map((key) => getRecordData(fixture, key))
        .filter(({ status }) => status !== 'recording')
        .flatMap(({ path, filePath, clips = [] }) => path ?? filePath ?? clips.map(({ proxyPath }) => proxyPath))
      assert.ok(Object.keys(fixture.plaintextSha256).every((path) => finishedPaths.includes(path)))
      for (const path of finishedPaths) {
        const expectedSha256 = fixture.plaintextSha256[path] ?? computeSha256(new Map(fixture.files).get(path))
        assert.equal(await hashFile(device, path), expectedSha256, path)
      }
    })
  }

  for (const journalOwner of ['lead', 'camera']) {
    test(`the phones reconnect and finish their take from the ${journalOwner}'s journal`, async (context) => {
      const rig = createCheckedRig(context, RIG_OPTIONS)
      for (const name of ['lead', 'camera']) {
        const fixture = readPhoneFixture(name, version)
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
        { number: rollingTakeNumber, switchSlots: [2, 1], markerCount: 1 }
      )
      assert.deepEqual(clips.filter(({ offsetMs }) => Math.abs(offsetMs) < 34).map(({ slot }) => slot).sort(), [1, 2])
    })
  }

  test('the edit has the same segments, and exports', async (context) => {
    const rig = createCheckedRig(context, RIG_OPTIONS)
    const lead = await addFixtureDevice(rig, readPhoneFixture('lead', version), { elapsedMs: DAY_MS })
    const take = lead.select(selectTakesNewestFirst).at(-1)
    await rig.time.advanceUntilSettled(lead.controllers.exporter.startExport(take.id))

    assert.deepEqual(
      buildSegments(take).map(({ slot, startFrame, endFrame }) => [slot, startFrame, endFrame]),
      expectedSegments
    )
    assert.equal(lead.services.photoLibrary.files.length, 1)
  })
}

for (const release of RELEASES) describe(`version ${release.version}`, () => definePhoneTests(release))

test('a version 2 recovery code restores the vault after its key is destroyed', async (context) => {
  const fixture = { ...readPhoneFixture('lead', 2), biometricSecret: null }
  const lead = await addFixtureDevice(createCheckedRig(context, RIG_OPTIONS), fixture, { elapsedMs: DAY_MS })
  await lead.controllers.vault.restoreVault(fixture.recoveryCode)

  const expectedEntries = Object.entries(fixture.plaintextSha256)
  assert.equal(expectedEntries.length, 4)
  for (const [path, expectedSha256] of expectedEntries) assert.equal(await hashFile(lead, path), expectedSha256, path)
})

test('the takes of a version 2 Lead are rebuilt from their backups', async (context) => {
  const fixture = readPhoneFixture('lead', 2)
  const keys = Object.keys(fixture.keyValueStore)
    .filter((key) => key.startsWith('take/') && getRecordData(fixture, key).isStopped)
  const keyValueStore = { ...fixture.keyValueStore, ...Object.fromEntries(keys.map((key) => [key, '{'])) }
  const rig = createCheckedRig(context, RIG_OPTIONS)
  const lead = await addFixtureDevice(rig, { ...fixture, keyValueStore }, { elapsedMs: DAY_MS })
  await rig.time.advanceClock(10_000)

  assert.equal(keys.length, 2)
  for (const key of keys) assertContains(selectRecord(lead, key), getRecordData(fixture, key), key)
})

test('a version 1 desktop keeps its phones and imports', async (context) => {
  const rig = await createDesktopRig(context)
  const libraryDirectory = getFixturePath(1, 'desktop/library')
  await cp(getFixturePath(1, 'desktop/state'), join(rig.directory, 'state'), {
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
    createNodeServices({ stateDirectory: getFixturePath(1, 'desktop/state') })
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
