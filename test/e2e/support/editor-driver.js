// Drives the Editor on one simulated phone.

export function createEditorDriver (phone) {
  const { screen } = phone
  const page = phone.getFrame().page()
  const importSceneModule = () => page.evaluateHandle((url) => import(url), '/test/e2e/support/scene-take.js')
  const lane = screen.getByRole('group', { name: 'Angles' })

  async function callSceneModule (name, ...args) {
    const module = await importSceneModule()
    return module.evaluate((exports, [name, ...args]) => exports[name](...args), [name, phone.number, ...args])
  }

  return {
    lane,
    storeTake: (take) => callSceneModule('storeTake', take),
    async openTake (take) {
      await phone.openRoute('Editor', { takeId: take.id })
      await screen.getByRole('heading', { name: new RegExp(`^Take ${take.number}\\b`) }).waitFor()
    },
    /** The accessible name of each segment that is wide enough to show its number. */
    listSegments: () => lane.getByRole('img').evaluateAll((elements) => elements.map((element) => element.ariaLabel)),
    getTitle: async () => (await screen.getByRole('heading', { name: /^Take/ }).innerText()).replace('\n', ' '),

    async tapLane (fraction) {
      const { x, y, width, height } = await lane.boundingBox()
      await page.mouse.click(x + fraction * width, y + height / 2)
    },

    /** Waits until the picture is from `slot`, and within `toleranceMs` of `sceneMs`. */
    async waitForVideoFrame (expected) {
      await page.waitForFunction(({ module, phoneNumber, slot, sceneMs, toleranceMs }) => {
        const strip = module.readVisibleStrip(phoneNumber)
        return strip?.slot === slot && Math.abs(strip.sceneMs - sceneMs) <= toleranceMs
      }, { module: await importSceneModule(), phoneNumber: phone.number, ...expected })
    }
  }
}
