// The companion's page in a narrow window, on a real companion.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPageServer } from '#desktop/server/page-server.js'
import { launchChromium } from '#test/e2e/support/chromium.js'
import { assertInView } from '#test/e2e/support/live-layout.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'
import { addDeckShoot } from '#test/support/desktop-shoot.js'

const NARROW_VIEWPORT = { width: 480, height: 760 }

test('the page follows dark mode, and a narrow window shows the next step', async (context) => {
  const rig = await createDesktopRig(context)
  const server = await startPageServer({ createCompanion: async () => rig, logger: rig.services.logger, port: 0 })
  context.after(server.close)
  const browser = await launchChromium()
  context.after(() => browser.close())
  const page = await browser.newPage({ viewport: NARROW_VIEWPORT, colorScheme: 'dark' })
  const getButton = (name) => page.getByRole('button', { name, exact: true })
  await page.goto(server.url)

  const title = page.getByRole('heading', { name: 'Tallycut' })
  assert.equal(await title.evaluate((element) => getComputedStyle(element).color), 'rgb(243, 239, 232)')
  await assertInView(getButton('Add address'))

  const { host, addTake } = await addDeckShoot(rig)
  await addTake()
  await rig.pairPhone(host)
  await assertInView(page.getByRole('checkbox', { name: /^Take 1/ }))
  const [selectBox, importBox] =
    await Promise.all(['Select all new', 'Import'].map((name) => getButton(name).boundingBox()))
  assert.equal(importBox.y, selectBox.y)
  await page.close()
})
