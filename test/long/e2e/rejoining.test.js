import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startSimulator } from '#test/e2e/support/pairing-driver.js'
import { recordSegment } from '#test/e2e/support/take-driver.js'

/** Collects the take captions beside the timecode, such as "Take 2" and "REC 0:03", in the order that they show. */
function installCaptionRecorder () {
  window.captions = new Set()
  new window.MutationObserver(() => {
    const [caption] = document.querySelector('[role="timer"]')?.textContent.match(/(Take|REC).*/) ?? []
    if (caption) window.captions.add(caption)
  }).observe(document.body, { subtree: true, childList: true, characterData: true })
}

test('a paired Remote joins a take without a code, and shows no wrong time or take number', async (context) => {
  const simulator = await startSimulator(context)
  const [lead, remote] = simulator.phones
  await simulator.setUpShoot({ roles: ['lead', 'remote'] })
  await remote.pressButton('Back')
  await lead.pressButton('Roll')
  await recordSegment(lead, 2e6)
  for (const name of ['Shoot setup', 'Add a device']) await lead.pressButton(name)

  await remote.getFrame().evaluate(installCaptionRecorder)
  for (const name of [/^Remote(?! with)/, 'Join a shoot']) await remote.pressButton(name)
  await remote.getButton(/^Phone 1,.*no code needed/).waitFor()
  assert.equal(await remote.screen.getByText('code to confirm').count(), 0)
  await lead.waitForText('Phone 2')
  await remote.pressButton(/^Phone 1,/)
  await lead.getButton('Shoot setup').waitFor()

  await remote.waitForText(/^REC \d/)
  const captions = await remote.getFrame().evaluate(() => [...window.captions])
  assert.deepEqual(captions.filter((caption) => /^Take|^REC 0:0[01]$/.test(caption)), [])
})

test('a member’s Shoot setup says that its host ended the shoot, and not that it is lost', async (context) => {
  const simulator = await startSimulator(context)
  const [deck, remote] = simulator.phones
  await simulator.setUpShoot({ roles: ['deck', 'remote'] })
  await remote.pressButton('Shoot setup')
  await deck.pressButton('Back')
  await remote.waitForText('Deck · Shoot ended')
})
