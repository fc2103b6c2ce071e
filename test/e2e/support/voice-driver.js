// Drives the simulator's "Voice and watch" panel. Phone 1 is the host.

export async function openVoicePanel ({ page, phones: [lead] }) {
  const waitForMarkers = (count) =>
    lead.getFrame().waitForFunction(
      (count) => window.app.runtime.store.getState().session.take.markers.length >= count, count
    )

  /** Resolves to the take's elapsed time when the phrase began. */
  async function speakPhrase (phrase) {
    await page.getByRole('textbox', { name: 'any phrase' }).fill(phrase)
    return page.getByRole('button', { name: 'Speak' }).evaluate((button) => {
      const elapsedMs = window.simulator.getApp(1).runtime.controllers.session.getElapsedUs() / 1000
      button.click()
      return elapsedMs
    })
  }

  await page.getByRole('button', { name: 'Voice and watch' }).click()
  return { watch: page.getByRole('region', { name: 'Watch screen' }), speakPhrase, waitForMarkers }
}
