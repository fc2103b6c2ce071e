// Loads what a release stored on the test rig, from test/fixtures/: version-1 is 1.0.0 and version-2 is 1.1.0. Each has
// an edited take, a deleted one, a vault take, and one that was rolling when both apps were killed.

import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join, sep } from 'node:path'

import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createFakeBiometrics } from '#test/fakes/fake-biometrics.js'
import { createFakeKeyValueStore } from '#test/fakes/fake-key-value-store.js'
import { createFakeSecretStore } from '#test/fakes/fake-secret-store.js'

export const getFixturePath = (version, ...segments) => join(`test/fixtures/version-${version}`, ...segments)

/** Returns `[path, bytes]` for each file, with paths relative to `directory`. */
export const readFileTree = (directory) => readdirSync(directory, { recursive: true })
  .filter((path) => statSync(join(directory, path)).isFile())
  .map((path) => [path.replaceAll(sep, '/'), readFileSync(join(directory, path))])

/** `name` is `lead` or `camera`. */
export const readPhoneFixture = (name, version = 1) => ({
  ...JSON.parse(readFileSync(getFixturePath(version, name, 'storage.json'))),
  files: readFileTree(getFixturePath(version, name, 'media')),
  tier: name === 'lead' ? 'pro' : 'free'
})

export const getRecordData = (fixture, key) => JSON.parse(fixture.keyValueStore[key]).data

/** Starts the app on the fixture's storage, `elapsedMs` after the release's app was killed, in the same boot. */
export async function addFixtureDevice (rig, fixture, { elapsedMs = 10_000 } = {}) {
  const mediaStore = createMemoryMediaStore()
  const [keyValueStore, encryptedStore] = [createFakeKeyValueStore(), createFakeKeyValueStore()]
  const [secretStore, biometrics] = [createFakeSecretStore(), createFakeBiometrics()]
  for (const [path, bytes] of fixture.files) await mediaStore.put(path, bytes)
  for (const [key, text] of Object.entries(fixture.keyValueStore)) await keyValueStore.setItem(key, text)
  for (const [key, text] of Object.entries(fixture.encryptedStore)) await encryptedStore.setItem(key, text)
  for (const [key, text] of Object.entries(fixture.secretStore)) await secretStore.setSecret(key, text)
  biometrics.state.secret = fixture.biometricSecret

  const referenceClock = rig.time.createClock()
  return rig.addDevice({
    mediaStore,
    tier: fixture.tier,
    bootId: fixture.bootId,
    offsetUs: fixture.monotonicUs + elapsedMs * 1000 - referenceClock.getMonotonicUs(),
    wallOffsetMs: fixture.wallTimeMs + elapsedMs - referenceClock.getWallTimeMs(),
    services: { biometrics, encryptedStore, keyValueStore, secretStore }
  })
}
