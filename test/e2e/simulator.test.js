// The simulator page itself: its start command, and the browsers and tabs that it refuses.

import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { findFreePorts } from '#dev/firebase/emulator-project.js'

import { clickButton, getCard, waitForGuide } from './support/page-driver.js'
import { openSimulator } from './support/simulator.js'

const START_SCRIPT_PATH = fileURLToPath(new URL('../../dev/start.js', import.meta.url))

async function startDevServer () {
  const args = [START_SCRIPT_PATH, '--port', ...await findFreePorts(1)]
  const child = spawn(process.execPath, args, { stdio: ['pipe', 'pipe', 'inherit'] })
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => String(text).match(/http:\/\/[\d.:]+/)?.forEach(resolve))
    child.on('exit', (code) => reject(new Error(`dev/start.js exited with code ${code}`)))
  })
  return { url, close: () => child.kill() }
}

test('npm run dev serves four phones', async (context) => {
  const { page, phones, close } = await openSimulator({ startServer: startDevServer })
  context.after(close)

  await context.test('one button pairs them as a four-camera shoot', async () => {
    await clickButton(page, 'Set up a four-camera shoot')
    await waitForGuide(page, 'Press Roll')
    for (const camera of phones.slice(1)) await camera.waitForText(`CAMERA ${camera.number}`)
  })

  await context.test('a tablet is added, rotated, given Pro and removed', async () => {
    await clickButton(page, 'Add tablet')
    const tablet = getCard(page, 'Tablet 5')
    await tablet.frameLocator('iframe').getByText('FREE').waitFor()
    await clickButton(tablet, 'Rotate')
    await page.frame('phone-5').waitForFunction(() => innerWidth === 1133)
    await clickButton(tablet, 'More controls')
    await page.getByLabel('Pro purchased').check()
    await tablet.frameLocator('iframe').getByText('FREE').waitFor({ state: 'detached' })
    await clickButton(page, 'Remove')
    await clickButton(page.getByRole('dialog'), 'Remove')
    await tablet.waitFor({ state: 'detached' })
  })
})

test('a second tab and a browser without WebCodecs are each told what to do', async (context) => {
  const { page, url, close } = await openSimulator({ phones: [] })
  context.after(close)
  const secondPage = await page.context().newPage()
  await secondPage.goto(url)
  assert.match(await secondPage.getByRole('alert').innerText(), /Close the other tab/)
  await page.close()
  await waitForGuide(secondPage, 'Pair them')

  await secondPage.addInitScript(() => { delete window.VideoEncoder })
  await secondPage.reload()
  assert.match(await secondPage.getByRole('alert').innerText(), /need WebCodecs.*Chrome or Edge/)
})
