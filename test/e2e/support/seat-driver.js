// Drives the seat screens, with the real functions on the emulators.

import assert from 'node:assert/strict'

import { buildCreateRequest, createCaller, seatLoans } from '#test/integration/firebase/emulator-rig.js'

// On a busy machine the emulator's first start of a function can take longer than the app's timeout.
export async function warmUpFunctions () {
  const { loan: { code } } = await seatLoans.createSeatLoan(await buildCreateRequest())
  await seatLoans.redeemSeatLoan({ ...createCaller(), code })
  await assert.rejects(seatLoans.cancelSeatLoan({ ...createCaller(), code }))
}

export async function openFromTab (phone, tabName, rowTitle) {
  await phone.evaluateApp(({ navigationRef }) => navigationRef.current.navigate('Home', undefined, { pop: true }))
  await phone.screen.getByRole('tab', { name: tabName }).click()
  await phone.pressButton(new RegExp(`^${rowTitle}`))
}

export async function redeemCode (phone, code) {
  await openFromTab(phone, 'Settings', 'Redeem a seat')
  await phone.screen.getByLabel('Seat code').fill(code)
  await phone.pressButton('Redeem')
}
