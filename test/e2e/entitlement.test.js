// Tiers, purchases and seat loans through the UI, with the real functions on the emulators.

import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { DAY_MS } from '#core/device/entitlement/loan-rules.js'
import { FIREBASE_SETTINGS_PATH } from '#dev/firebase/settings-path.js'

import { openFromTab, redeemCode, warmUpFunctions } from './support/seat-driver.js'
import { openSimulator } from './support/simulator.js'
import { recordSegment } from './support/take-driver.js'

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/

/**
 * Resolves once the first lent code has been stored twice: from the call's answer, and then from the listener. The
 * Firestore emulator can miss a write that is made before then.
 */
const waitForFirstSnapshot = (phone) => phone.evaluateApp(({ runtime: { store } }) => new Promise((resolve) => {
  const versions = new Set()
  store.subscribe(() => {
    const [loan] = store.getState().entitlement.cache.lentCodes
    if (loan && versions.add(loan).size === 2) resolve()
  })
}))

test('tiers, purchases and seats', { timeout: 300_000 }, async (context) => {
  await warmUpFunctions()
  const simulator = await openSimulator({ phones: [{ isPro: false }, {}] })
  context.after(simulator.close)
  const { page, consoleErrors, phones: [borrower, lender] } = simulator

  await context.test('check 3: on the free tier, Lead Camera is locked with an upgrade prompt', async () => {
    await lender.pressButton(/^Lead Camera.*PRO$/)
    await lender.waitForText('Lead Camera needs Pro')
    await lender.pressButton('See Pro')

    await lender.waitForText('Buy Pro for $49.99')
    assert.equal((await lender.getState()).membership.role, null)
  })

  await context.test('the Pro screen handles every answer from the store', async () => {
    async function buyPro (answer, expectedText) {
      await lender.pressButton('Buy Pro for $49.99')
      await lender.pressButton(answer)
      await lender.waitForText(expectedText)
    }

    await lender.pressButton('Restore purchase')
    await lender.waitForText('No purchase to restore')
    await buyPro('Cancel', 'You have not been charged')
    await buyPro('Decline the payment', 'The store declined the purchase')
    await buyPro('Ask for approval', 'waiting for approval')
    await openFromTab(lender, 'Settings', 'Tallycut Pro')
    await lender.waitForText('waiting for approval')
    await lender.screen.getByRole('img', { name: /switcher/ }).waitFor()
    await lender.setControls({ isPro: true })
    await lender.waitForText('Bought with this store account')
    await lender.setControls({ isPro: false })
    await lender.waitForText('It was refunded')
    await buyPro('Buy', 'Thank you for buying Pro')
    await lender.pressButton('Restore purchase')
    await lender.waitForText('Pro is restored')
  })

  await context.test('offline, the app says that a loan needs a connection', async () => {
    await openFromTab(lender, 'Settings', 'Lend a seat')
    await lender.setControls({ isOffline: true })
    await lender.pressButton('Create code')
    await lender.waitForText('A seat loan needs a connection')
    await lender.waitForText('None yet')
    await lender.setControls({ isOffline: false })
  })

  await context.test('check 2: on the free tier, a take stops at 3:00 with a notice', async () => {
    await borrower.pressButton(/^Camera/)
    await borrower.waitForText('3:00 max')
    await borrower.pressButton('Record')
    await borrower.waitForText(/REC 2:5\d left/)
    await simulator.skipAhead(180_000)

    await borrower.waitForText('The take stopped at 3:00')
    await borrower.pressButton('Dismiss')
    await openFromTab(borrower, 'Settings', 'Recordings')
    await borrower.waitForText(/(2:5\d|3:00) ·/)
    const [{ offsetMs, durationMs }] = Object.values((await borrower.getState()).recordings.entities)
    assert.ok(Math.abs(offsetMs + durationMs - 180_000) < 34, `the recording ends at ${offsetMs + durationMs} ms`)
  })

  await context.test('check 11: a 14-day seat gives Pro until its expiry, and its code works once', async () => {
    for (let days = 7; days < 14; days++) await lender.pressButton('One day more')
    await Promise.all([waitForFirstSnapshot(lender), lender.pressButton('Create code')])
    await lender.waitForText('14 days · Not redeemed yet')
    const code = await lender.screen.getByText(CODE_PATTERN).textContent()
    const startMs = Date.now()

    await redeemCode(borrower, code.toLowerCase().replaceAll('-', ' '))
    await borrower.pressButton('Done')

    const { expiresAt } = (await borrower.getState()).entitlement.cache.seat
    const redeemedAtMs = Date.parse(expiresAt) - 14 * DAY_MS
    assert.ok(startMs <= redeemedAtMs && redeemedAtMs <= Date.now(), `expiresAt is ${expiresAt}`)
    await lender.waitForText('14 days · In use')
    assert.equal(await lender.screen.getByText('Your code:').count(), 0)
    await borrower.restartApp()
    await openFromTab(borrower, 'Settings', 'Tallycut Pro')
    await borrower.waitForText(`Pro until ${new Date(expiresAt).toLocaleDateString('en-US', { dateStyle: 'medium' })}`)

    const errorCount = consoleErrors.length
    for (const phone of [lender, borrower]) {
      await redeemCode(phone, code)
      await phone.waitForText('This code has already been used')
      await phone.waitForText('Error code: already-exists')
    }
    // Chromium logs each refusal's HTTP status.
    for (const text of consoleErrors.splice(errorCount)) assert.match(text, /status of 409/)
  })

  await context.test('a whole shoot on a borrowed seat makes no request to Firebase', async () => {
    const externalUrls = []
    page.on('request', (request) => {
      const { origin, pathname, protocol } = new URL(request.url())
      const isExternal = protocol !== 'data:' && origin !== simulator.url
      if (isExternal || pathname === FIREBASE_SETTINGS_PATH) externalUrls.push(request.url())
    })
    for (const phone of simulator.phones) await phone.restartApp()
    await simulator.setUpShoot()
    await borrower.pressButton('Roll')
    await recordSegment(borrower, 1_000_000)
    await borrower.pressButton('Cut')
    await borrower.pressButton(/^Edit take/)

    assert.deepEqual(externalUrls, [])
    // The same observer does see the listener of the Pro screen.
    await Promise.all([page.waitForRequest(/Firestore\/Listen/), borrower.openRoute('Pro')])
    assert.notDeepEqual(externalUrls, [])
  })

  await context.test('Diagnostics shares and clears that shoot’s log, and the privacy policy opens', async () => {
    await borrower.openRoute('Diagnostics')
    const [download] = await Promise.all([page.waitForEvent('download'), borrower.pressButton('Share log')])
    const report = await readFile(await download.path(), 'utf8')
    assert.match(report, /clip started.*app started.*role=lead.*INFO sync/s)
    assert.equal(report.includes((await lender.getState()).entitlement.cache.lentCodes[0].code), false)

    await borrower.pressButton('Clear log')
    await borrower.pressButton('Clear')
    await borrower.waitForText('The log is empty')
    await borrower.openRoute('Privacy')
    await borrower.waitForText('Lending or borrowing a seat')
  })

  await context.test('an unredeemed code can be cancelled', async () => {
    await lender.openRoute('LendSeat')
    for (const name of ['Create code', /^Cancel \w{4}-/, 'Cancel code']) await lender.pressButton(name)
    await lender.waitForText('7 days · Cancelled')
    assert.equal(await lender.screen.getByText('Your code:').count(), 0)
  })
})
