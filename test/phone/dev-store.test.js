// The bundle of dev/device/index.js, as a developer first uses it.

import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { devNull } from 'node:os'
import { relative } from 'node:path'
import { test } from 'node:test'

import { buildBundleIfStale, PLATFORMS } from '../../cli/release-bundles.js'
import { startPhone } from './support/phone-rig.js'

async function listSources (platform, variantName) {
  const { sources } = JSON.parse(readFileSync(`${await buildBundleIfStale(platform, variantName)}.map`, 'utf8'))
  return sources.map((source) => relative('.', source))
}

async function openSettingsPage (phone, rowName) {
  await phone.pressElement('tab', 'Settings')
  await phone.pressButton(rowName)
}

async function answerStore (phone, buttonName, answerLabel, expectedText) {
  await phone.pressButton(buttonName)
  await phone.waitUntil(() => phone.alerts.hasButton(answerLabel))
  phone.alerts.pressButton(answerLabel)
  await phone.waitForText(expectedText)
}

for (const platform of PLATFORMS) {
  test(`the ${platform} dev-store bundle differs from the store's only in its entry point and its store`, async () => {
    const [storeSources, devSources] = [await listSources(platform, 'store'), await listSources(platform, 'devStore')]
    assert.deepEqual(storeSources.filter((source) => !devSources.includes(source)), ['index.js'])
    assert.deepEqual(devSources.filter((source) => !storeSources.includes(source)),
      ['dev/device/index.js', 'dev/device/device-store.js'])
  })

  test(`${platform}: Pro from the dev store unlocks Lead, survives a restart and can be refunded`, async (context) => {
    const { phone, time } = await startPhone(context, { platform, variantName: 'devStore' })
    await openSettingsPage(phone, /^Tallycut Pro/)
    await answerStore(phone, /^Buy Pro/, 'Cancel', /You have not been charged/)
    await answerStore(phone, /^Buy Pro/, 'Decline', /The store declined/)
    await answerStore(phone, /^Buy Pro/, 'Buy', /Thank you for buying Pro/)

    await phone.startApp()
    for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
    await phone.waitUntil(phone.system.deviceStatus.isOrientationLocked)
    await time.advanceClock(1200)
    await phone.pressButton('Cut')
    await phone.waitForElement('button', 'Edit take 1')
    assert.equal(phone.system.deviceStatus.isOrientationLocked(), false)

    await phone.pressButton('Back')
    await openSettingsPage(phone, /^Diagnostics/)
    await phone.waitForText(/droppedFrameCount=\d/)

    await phone.pressButton('Back')
    await openSettingsPage(phone, /^Tallycut Pro/)
    await answerStore(phone, 'Restore purchase', 'Refund', /The store no longer lists your Pro purchase/)
  })
}

test("Metro cannot bundle the dev entry point with the store builds' configuration", () => {
  const { status, stderr } = spawnSync(process.execPath, [
    'node_modules/react-native/cli.js', 'bundle', '--platform', 'android', '--dev', 'false',
    '--entry-file', 'dev/device/index.js', '--bundle-output', devNull
  ], { encoding: 'utf8' })
  assert.equal(status, 1)
  assert.match(stderr, /dev\/device\/index\.js.*blockList/s)
})
