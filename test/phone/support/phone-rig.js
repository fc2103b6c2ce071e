// Phones that run the release bundles on fake native code, on one virtual timeline.

import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createPhoneMedia } from '#test/fakes/media/phone-media.js'
import { createAlerts } from '#test/fakes/react-native/alerts.js'
import { startAppProcess } from '#test/fakes/react-native/app-process.js'
import { createPhoneAccessories } from '#test/fakes/react-native/libraries/phone-accessories.js'
import { createNativeHost } from '#test/fakes/react-native/native-host.js'
import { createPhoneSystem } from '#test/fakes/system/phone-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { buildBundleIfStale } from '../../../cli/release-bundles.js'
import { createScreenDriver } from './screen-driver.js'

// Each phone has been on for a different time, and its clocks drift and err differently.
const getClockOptions = (number) =>
  ({ offsetUs: number * 7_654_321_987, skewPpm: (number - 1) * 11 * (-1) ** number, wallOffsetMs: (number - 1) * 340 })

export async function createPhoneRig () {
  const time = createVirtualTime()
  const directory = mkdtempSync(join(tmpdir(), 'tallycut-phones-'))
  const phoneSystem = await createPhoneSystem({ time })
  const phoneMedia = await createPhoneMedia({ time })
  const apps = []
  let phoneCount = 0

  /** Throws for a crash or a `console.error` in any app that has run. A test that expects one removes it first. */
  function assertNoFaults () {
    for (const { host: { crashes, device }, logs } of apps) {
      if (crashes.length > 0) throw new Error(`${device.name} crashed: ${crashes[0].stack}`)
      const errorLog = logs.find(({ level }) => level === 'error')
      if (errorLog) throw new Error(`${device.name} logged an error: ${errorLog.message}`)
    }
  }

  /** Installs the app on a new phone and starts it. `deviceOptions` become fields of `phone.device`. */
  async function addPhone ({ platform, tier, variantName, ...deviceOptions }) {
    const number = ++phoneCount
    const bundlePath = await buildBundleIfStale(platform, variantName)
    const device = {
      number,
      platform,
      name: `Phone ${number}`,
      apiLevel: 36,
      isLandscape: true,
      clock: time.createClock(getClockOptions(number)),
      directory: join(directory, `phone-${number}`),
      ...deviceOptions
    }
    mkdirSync(device.directory)

    const phone = {
      ...createScreenDriver({ time, assertNoFaults, getApp: () => phone.app }),
      device,
      system: await phoneSystem.addDevice(device),
      media: await phoneMedia.addDevice(device),
      accessories: createPhoneAccessories({ tier }),
      alerts: createAlerts(),

      /** Kills the app, restarts the monotonic clock, moves the wall clock by `wallStepMs`, and starts the app. */
      async rebootDevice ({ wallStepMs = 0 } = {}) {
        await phone.app.host.exit()
        device.clock.rebootClock()
        device.clock.stepWallClock(wallStepMs)
        await phone.startApp()
      },

      /** Starts the app, after killing a running one. `phone.app` is `{ host, viewTree, logs }`. */
      async startApp () {
        await phone.app?.host.exit()
        const host = createNativeHost({ device, time })
        for (const fake of [phone.system, phone.media, phone.accessories, phone.alerts]) fake.install(host)
        phone.app = { host, ...startAppProcess({ host, bundlePath }) }
        apps.push(phone.app)
        await phone.waitForElement('button', /./)
      }
    }
    await phone.startApp()
    return phone
  }

  return {
    addPhone,
    phoneSystem,
    assertNoFaults,
    time,
    async close () {
      await Promise.all(apps.map(({ host }) => host.exit()))
      await phoneSystem.close?.()
      await phoneMedia.close?.()
      rmSync(directory, { recursive: true, force: true })
      assertNoFaults()
    }
  }
}

/** Starts a rig of one phone that closes with the test `context`. */
export async function startPhone (context, options) {
  const rig = await createPhoneRig()
  context.after(rig.close)
  return { phone: await rig.addPhone(options), time: rig.time }
}
