// The stand-in for each service of one simulated phone.

import { createBilling } from '#dev/stand-ins/billing.js'
import { createKeyValueStore, createSecretStore } from '#dev/stand-ins/database-stores.js'
import { createDeviceStatus } from '#dev/stand-ins/device-status.js'
import { createPhoneLink } from '#dev/stand-ins/link/phone-link.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createPersistedMediaStore } from '#dev/stand-ins/persisted-media-store.js'
import { openPhoneDatabase } from '#dev/stand-ins/phone-database.js'
import { createSkewedClock } from '#dev/stand-ins/skewed-clock.js'
import { consoleLogger, createHaptics, createSystem } from '#dev/stand-ins/system.js'

import { getPhoneTiming } from './phone-timing.js'

export async function createStandInServices (phone) {
  const { controls, sceneClock } = phone
  const timing = getPhoneTiming(phone.number)
  const clock = createSkewedClock({ sceneClock, ...timing })
  const database = await openPhoneDatabase(phone.number)
  const mediaStore = await createPersistedMediaStore({ database, controls })

  return {
    billing: createBilling({ controls }),
    clock,
    crypto: createNobleCrypto(),
    deviceStatus: createDeviceStatus({ controls }),
    haptics: createHaptics({ phone }),
    keyValueStore: createKeyValueStore({ database }),
    link: createPhoneLink({ clock, controls }),
    logger: consoleLogger,
    mediaStore,
    secretStore: createSecretStore({ database }),
    system: createSystem({ phone })
  }
}
