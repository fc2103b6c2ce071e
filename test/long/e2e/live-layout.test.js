// Every live screen with the longest problems and each of its panels, on the small phone and the tablet, in both
// orientations, with normal and large text. One shoot is resized in place. Each test continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { MAX_NAME_LENGTH } from '#core/link/handshake/device-identity.js'
import {
  applyFontScale, assertInView, assertLiveControls, assertPanelLayouts, LIVE_SCREENS, waitForPanels
} from '#test/e2e/support/live-layout.js'
import { openSimulator } from '#test/e2e/support/simulator.js'

const SIZES = ['smallPhone', 'tablet'].flatMap((model) => [false, true].map((isLandscape) => ({ model, isLandscape })))
const FONT_SCALES = [1, 2]
const LONG_NAME = 'Interview guest by the far window of the second studio'.padEnd(MAX_NAME_LENGTH, 'W')
  .slice(0, MAX_NAME_LENGTH).trim()
// The previews run at a minimal frame rate.
const FAULTY_PHONE = { model: 'smallPhone', maxLiveFps: 0.2, batteryPct: 9, thermalState: 'serious' }
// It has the longest title, a link and Dismiss.
const LONGEST_NOTICE = { code: 'pairing/not-paired', params: { name: LONG_NAME, isHost: true } }

let simulator, host, camera, remote

before(async () => {
  simulator = await openSimulator({ phones: [FAULTY_PHONE, FAULTY_PHONE, FAULTY_PHONE] })
  ;[host, camera, remote] = simulator.phones
})
after(() => simulator?.close())

function testEachSize (title, getPhone, runTest) {
  for (const size of SIZES) {
    test(`${title}: ${size.model}, ${size.isLandscape ? 'landscape' : 'portrait'}`, async () => {
      await getPhone().resizeScreen(size)
      await runTest(getPhone())
    })
  }
}

/** Only the small phone in landscape has too narrow a status line for a link on one row. */
async function assertLinkUnwrapped (phone) {
  const isWrapped = await phone.screen.getByRole('group', { name: 'Status line' }).getByText('Pair again')
    .evaluate((text) => innerHeight > 360 && text.clientHeight > 1.5 * parseFloat(getComputedStyle(text).lineHeight))
  assert.equal(isWrapped, false, 'the link of the status line wraps')
}

async function assertScreenLayouts (phone, screen, onPanelOpen) {
  await phone.screen.getByRole('alert').getByRole('button', { name: /^Status: .* more$/ }).waitFor()
  await assertPanelLayouts(phone, { screen, fontScales: FONT_SCALES, userTexts: [LONG_NAME], onPanelOpen })

  const noticeId = await phone.evaluateApp(({ runtime: { controllers, store } }, { code, params }) => {
    controllers.notices.showNotice(code, params)
    return store.getState().notices.at(-1).id
  }, LONGEST_NOTICE)
  await assertLiveControls(phone, { controls: [...screen.controls, /^Pair again$/, /^Dismiss$/], fontScale: 2 })
  await assertLinkUnwrapped(phone)
  await phone.evaluateApp(({ runtime }, noticeId) => runtime.controllers.notices.dismissNotice(noticeId), noticeId)
}

async function switchToOtherCamera () {
  const button = host.getButton(/^Camera \d,.*, rec$/)
  const name = await button.getAttribute('aria-label')
  await button.click()
  await host.getButton(name.replace(/rec$/, 'on air')).waitFor()
}

/** A press within the double-tap interval of the previous one is ignored, so it is repeated. */
async function pressUntil (phone, name, isDone) {
  for (let pressCount = 0; !await isDone(); pressCount++) {
    assert.ok(pressCount < 100, `"${name}" has no effect`)
    await phone.pressButton(name)
  }
}

async function addMarker (phone) {
  const getMarkerCount = () => host.evaluateApp(({ runtime }) => runtime.store.getState().session.take.markers.length)
  const markerCount = await getMarkerCount()
  await pressUntil(phone, 'Mark', async () => await getMarkerCount() > markerCount)
}

async function requestStop (panelName) {
  if (panelName !== 'Pro') return
  await pressUntil(camera, 'Stop recording', () => camera.getButton('Keep recording').isVisible())
  await camera.pressButton('Keep recording')
}

async function startTake (hostRole) {
  await simulator.setUpShoot({ roles: [hostRole, 'camera', 'remote'] })
  await host.evaluateApp(({ runtime: { controllers, store } }, name) => {
    const { deviceId } = store.getState().membership.members.find(({ slot, isLocal }) => slot !== null && !isLocal)
    return controllers.membership.renameMember(deviceId, name)
  }, LONG_NAME)
  await camera.waitForText('In sync')
  for (const name of ['Mixer', 'Roll', 'Close']) await host.pressButton(name)
  await camera.waitForText(/^REC /)
}

async function stopTakeWithoutCamera () {
  await camera.setControls({ isOutOfRange: true })
  for (const name of ['Mixer', 'Cut', 'Close']) await host.pressButton(name)
  await host.getButton(/^Status: Keep camera \d nearby/).waitFor()
}

async function assertContinueInView (phone) {
  for (const fontScale of FONT_SCALES) {
    await applyFontScale(phone, fontScale)
    await assertInView(phone.getButton(/^Continue without camera/).first())
  }
}

describe('a shoot with a Lead', () => {
  test('Roll works beside a panel', () => startTake('lead'))
  testEachSize('the Lead', () => host, (phone) => assertScreenLayouts(phone, LIVE_SCREENS.lead, switchToOtherCamera))
  test('a tablet in portrait gives the Lead\'s picture its whole width', async () => {
    await host.resizeScreen({ model: 'tablet', isLandscape: false })
    const widthFraction = await host.screen.getByRole('group', { name: 'Viewfinder' })
      .evaluate(({ clientWidth }) => clientWidth / innerWidth)
    assert.ok(widthFraction > 0.9, `widthFraction is ${widthFraction}`)
  })
  test('camera 2 goes on air, which adds its tally', async () => {
    await host.pressButton(/^Camera 2,/)
    await camera.waitForText('On air')
  })
  testEachSize('the Camera', () => camera, (phone) => assertScreenLayouts(phone, LIVE_SCREENS.camera, requestStop))
  testEachSize('the Remote', () => remote, (phone) =>
    assertScreenLayouts(phone, LIVE_SCREENS.remote, () => addMarker(phone)))

  testEachSize('the Lead without its switcher', () => host, async (phone) => {
    const toggleSwitcher = () => phone.screen.getByRole('switch', { name: 'Switcher' }).click()
    await toggleSwitcher()
    await assertScreenLayouts(phone, LIVE_SCREENS.leadCamera).finally(toggleSwitcher)
  })

  testEachSize('a page opened during the take keeps Back and Cut beside a notice', () => host, async (phone) => {
    await phone.openRoute('HostPairing')
    await phone.evaluateApp(({ runtime }) => runtime.controllers.notices.showNotice('storage/unreadable-record'))
    await phone.screen.getByRole('group', { name: 'Rolling take' }).getByText(/^REC /).waitFor()
    await applyFontScale(phone, 2)
    for (const name of ['Back', 'Cut']) await assertInView(phone.getButton(name))
    await phone.pressButton('Back')
    await waitForPanels(phone)
  })

  test('Cut works beside a panel', stopTakeWithoutCamera)
  testEachSize('a tap on the status line shows "Continue without camera 2"', () => host, async (phone) => {
    await phone.pressButton(/^Status: /)
    await waitForPanels(phone)
    await assertContinueInView(phone)
    await phone.pressButton('Close')
  })
})

describe('a shoot with a Deck', () => {
  test('Roll works beside a panel', async () => {
    await camera.setControls({ isOutOfRange: false })
    await camera.getButton('Record').waitFor()
    await host.restartApp()
    await startTake('deck')
  })
  testEachSize('the Deck', () => host, (phone) => assertScreenLayouts(phone, LIVE_SCREENS.deck, () => addMarker(phone)))

  test('Cut works beside a panel', stopTakeWithoutCamera)
  testEachSize('the Deck\'s list shows "Continue without camera 1"', () => host, assertContinueInView)
  test('a tablet\'s Status panel does not repeat the Deck\'s arrivals', async () => {
    await host.pressButton(/^Status: /)
    await waitForPanels(host)
    assert.equal(await host.screen.getByRole('group', { name: 'Arrivals' }).count(), 1)
  })
})
