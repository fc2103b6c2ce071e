// One phone. Each test continues from the state that the previous one left.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { openSimulator } from './support/simulator.js'
import { recordSegment } from './support/take-driver.js'
import { readFrameStrips } from './support/video-probe.js'

let simulator, phone

const locatePhoto = () => phone.screen.getByRole('img', { name: 'Photo', exact: true })
const locateButton = (name) => phone.screen.getByRole('button', { name })
const toggleVault = () => phone.screen.getByRole('switch', { name: /^Keep new captures/ }).click()
const waitForLibraryCount = (count) =>
  simulator.page.getByRole('button', { name: `Photo library (${count})` }).waitFor()
const waitForEncryptedCount = (count) => phone.getFrame()
  .waitForFunction((count) => window.app.runtime.store.getState().vault.encryptedPaths.length === count, count)
const answerPrompt = (name) =>
  phone.screen.getByRole('dialog', { name: 'Biometric check' }).getByRole('button', { name }).click()

async function takePhoto () {
  await phone.screen.getByRole('tab', { name: 'Shoot' }).click()
  await locateButton(/^Camera/).click()
  await phone.screen.getByRole('switch', { name: 'Photo' }).click()
  await phone.pressButton('Take a photo')
}

async function unlockVault (answer = 'Recognise me') {
  await phone.pressButton('Unlock the vault')
  await answerPrompt(answer)
}

before(async () => {
  simulator = await openSimulator({ phones: [{ model: 'smallPhone' }] })
  ;[phone] = simulator.phones
})

after(() => simulator?.close())

test('with the vault off, a photo reaches the photo library', async () => {
  await takePhoto()
  await waitForLibraryCount(1)
  await phone.pressButton('Back')
})

test('turning the vault on needs a screen lock and a passed biometric check', async () => {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click()
  await locateButton(/^Vault/).click()
  await phone.setControls({ hasScreenLock: false })
  await toggleVault()
  await phone.waitForText('The vault needs a screen lock')
  await phone.pressButton('Dismiss')
  await phone.setControls({ hasScreenLock: true })
  await toggleVault()
  await answerPrompt('Recognise me')
  await phone.screen.getByRole('switch', { checked: true }).waitFor()
  await phone.pressButton('Back')
})

test('check 12: a vault photo is absent from the photo library and opens only after biometric auth', async () => {
  await takePhoto()
  await phone.waitForText(/^Vault$/)
  await waitForEncryptedCount(1)
  await phone.pressButton('Recordings')
  await locateButton(/^Photo ?Vault/).click()
  await unlockVault('Fail the check')
  await phone.waitForText('Could not confirm that it is you')
  assert.equal(await locatePhoto().count(), 0)
  await phone.pressButton('Dismiss')

  await unlockVault()
  await phone.getFrame().waitForFunction(() => document.querySelector('[aria-label=Photo] img')?.naturalWidth > 0)
  assert.equal(await locateButton('Save to Photos').count(), 0)
  await waitForLibraryCount(1)
})

test('the vault locks in the background', async () => {
  await phone.setControls({ isInBackground: true })
  await phone.setControls({ isInBackground: false })
  await phone.waitForText('This is in the vault')
  assert.equal(await locatePhoto().count(), 0)
})

test('a selection with a vault file can be deleted only after an unlock', async () => {
  await phone.restartApp()
  await phone.openRoute('Recordings')
  for (const name of ['Select', 'Select all', 'Delete 2']) await phone.pressButton(name)
  await phone.waitForText('Unlock the vault first')
  assert.equal(await phone.getButton('Delete files').count(), 0)
  await unlockVault()
  await phone.getButton('Delete files').waitFor()
})

test('a vault take opens in the Editor after an unlock, and exports to Files but not the photo library', async () => {
  await phone.restartApp()
  await simulator.setUpShoot()
  await phone.pressButton('Roll')
  await recordSegment(phone, 1.5e6)
  await phone.pressButton('Cut')
  await waitForEncryptedCount(3)
  await phone.restartApp()
  await phone.screen.getByRole('tab', { name: 'Editor' }).click()
  await locateButton(/^Delete take \d/).click()
  await phone.getButton('Unlock the vault').waitFor()
  assert.equal(await phone.screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).count(), 0)
  await phone.pressButton('Cancel')
  await locateButton(/^Take \d+ ?Ready ?Vault/).click()
  await unlockVault()
  await phone.getFrame().waitForFunction(() => document.querySelector('video')?.videoWidth > 0)
  await phone.pressButton('Export')
  await phone.waitForText('A vault take stays out of your photo library')

  const [download] = await Promise.all([simulator.page.waitForEvent('download'), phone.pressButton('Save to Files')])
  assert.equal(readFrameStrips(await download.path())[0].slot, 1)
  assert.equal(await locateButton('Save to photo library').count(), 0)
  await waitForLibraryCount(1)
})

test('a confirmed recovery code opens the take again after the screen lock is removed', async () => {
  const enterCode = (text) => phone.screen.getByRole('textbox', { name: 'Recovery code' }).fill(text)
  await phone.restartApp()
  await phone.screen.getByRole('tab', { name: 'Settings' }).click()
  await locateButton(/^Vault.*Save your recovery code/).click()
  await phone.pressButton('Show the recovery code')
  await answerPrompt('Recognise me')
  const codeText = await phone.screen.getByText(/^(\w{4}[-\s]){5}\w{4}$/).innerText()
  await phone.pressButton('I have a copy')
  await enterCode('A'.repeat(24))
  await phone.pressButton('Confirm')
  await phone.waitForText('That is not this device’s code')
  await enterCode(codeText)
  await phone.pressButton('Confirm')
  await phone.waitForText('You have confirmed your copy')
  await phone.pressButton('Back')

  for (const hasScreenLock of [false, true]) await phone.setControls({ hasScreenLock })
  await phone.screen.getByRole('tab', { name: 'Editor' }).click()
  await locateButton(/^Take \d+.*Vault/).click()
  await unlockVault()
  await phone.screen.getByRole('heading', { name: 'Earlier items need your recovery code' }).waitFor()
  await phone.getButton('Dismiss').waitFor({ state: 'detached' })
  await phone.pressButton('Type the recovery code')
  await enterCode(codeText.toLowerCase().replace(/\W/g, ' '))
  await phone.pressButton('Restore')
  await answerPrompt('Recognise me')
  await phone.pressButton('Done')
  await phone.getFrame().waitForFunction(() => document.querySelector('video')?.videoWidth > 0)
})
