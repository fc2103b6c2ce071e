// The phones, link, virtual time and oracle of one simulated shoot.

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createTestRig } from '#test/support/test-rig.js'

import { createGroundTruth } from './oracle/ground-truth.js'
import { createLiveMonitor } from './oracle/live-monitor.js'
import { createLinkConditions } from './link-conditions.js'
import { addPhone } from './simulated-phone.js'

/** `mutateApp(phone)` is called at each launch, and may add a defect to it. */
export function createSimulation ({ seed, mutateApp }) {
  const rig = createTestRig({ seed })
  const { time, devices: phones } = rig
  const link = createLinkConditions({ rig, random: createSeededRandom(`${seed}/link`) })
  const findPhone = (deviceId) => phones.find(({ id }) => id === deviceId)
  const findHost = (phone) => findPhone(phone.select(selectHost)?.deviceId)
  const truth = createGroundTruth({ time, findPhone })
  const monitor = createLiveMonitor({ time, phones, link, truth, findHost })

  function handleLaunch (phone) {
    phone.launchCount++
    truth.handleLaunch(phone)
    monitor.handleLaunch(phone)
    mutateApp?.(phone)
  }

  function onFileChange (phone, path) {
    truth.recordFileChange(phone, path)
    monitor.recordFileChange(phone, path)
  }

  return {
    rig,
    time,
    phones,
    link,
    truth,
    monitor,
    findPhone,
    findHost,

    /** A phone is created when a step first names it, so a shorter sequence also has fewer phones. */
    async getPhone (index) {
      const knownPhone = phones.find((phone) => phone.index === index)
      if (knownPhone) return knownPhone
      const random = createSeededRandom(`${seed}/phone ${index}`)
      const phone = await addPhone({ rig, random, index, onFileChange })
      handleLaunch(phone)
      return phone
    },

    async startApp (phone) {
      if (phone.isRunning()) return phone.wakeDevice()
      phone.conditions.call = null
      // The runtime exists before its initialization has begun.
      const initialization = phone.startApp()
      handleLaunch(phone)
      await time.advanceUntilSettled(initialization)
    },

    killApp (phone) {
      if (phone.isRunning()) truth.recordKill(phone)
      phone.killApp()
    },

    /** Resolves to whether `predicate` became true within `timeoutMs`. */
    async waitUntil (predicate, timeoutMs) {
      const endUs = time.getTrueUs() + timeoutMs * 1000
      while (!predicate() && time.getTrueUs() < endUs) await time.advanceClock(20)
      return Boolean(predicate())
    }
  }
}
