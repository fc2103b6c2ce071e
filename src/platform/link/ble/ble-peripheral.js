// Advertises this device and accepts Connections from centrals. The token is random and changes with the
// advertisement, so a scanner knows when to query again.

import { encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { convertToLinkError } from '#platform/link/link-error.js'
import { createSupervisor } from '#platform/link/supervisor.js'

import { NOTIFY_UUID, PACKET_TYPES, SERVICE_UUID, WRITE_UUID } from './gatt-profile.js'
import { createGattSession } from './gatt-session.js'

// The size of the advertised token: eight hexadecimal digits, which iOS can advertise beside a 128-bit UUID.
const TOKEN_BYTES = 4
const MAX_CHANNELS_PER_CENTRAL = 4
const RETRY_DELAY_MS = 3000

export function createBlePeripheral ({ peripheralModule, radioMonitor, clock, crypto, system }) {
  const centrals = new Map()
  let advertiser = null

  const supervisor = createSupervisor({
    clock,
    system,
    retryDelayMs: RETRY_DELAY_MS,
    isRequired: () => advertiser !== null && radioMonitor.isBluetoothOn(),
    startResource: () =>
      peripheralModule.startAdvertising(SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, advertiser.response.token),
    stopResource: () => peripheralModule.stopAdvertising(),
    onError: (error) => advertiser?.onError(convertToLinkError('link/advertise-failed', error))
  })

  function handlePacket (session, { type, channelId }) {
    if (type === PACKET_TYPES.query) {
      const payload = encodeUtf8(JSON.stringify(advertiser?.response ?? null))
      session.sendPacket({ type: PACKET_TYPES.advertisement, payload })
    } else if (type === PACKET_TYPES.open) {
      const isAccepted = advertiser !== null && session.getChannelCount() < MAX_CHANNELS_PER_CENTRAL
      const connection = isAccepted ? session.openChannel(channelId) : null
      session.sendPacket({ type: isAccepted ? PACKET_TYPES.accept : PACKET_TYPES.close, channelId })
      if (isAccepted) advertiser.onConnection(connection)
    }
  }

  function addCentral (centralId) {
    const central = {
      session: createGattSession({
        crypto,
        getMtu: () => central.mtu,
        writeValue: (value) => peripheralModule.sendNotification(centralId, value),
        onPacket: (packet) => handlePacket(central.session, packet),
        onClose: () => centrals.delete(centralId)
      })
    }
    centrals.set(centralId, central)
    return central
  }

  function removeCentral (centralId) {
    centrals.get(centralId)?.session.closeSession(new Error(`${centralId} disconnected`))
  }

  peripheralModule.addEventListener('centralWrote', ({ centralId, value, mtu, receivedAtUs }) => {
    const central = centrals.get(centralId) ?? addCentral(centralId)
    central.mtu = mtu
    central.session.receiveValue(value, receivedAtUs)
  })
  peripheralModule.addEventListener('centralUnsubscribed', ({ centralId }) => removeCentral(centralId))
  radioMonitor.onRadioStateChange(() => {
    if (!radioMonitor.isBluetoothOn()) [...centrals.keys()].forEach(removeCentral)
    supervisor.reconcileResource()
  })

  return {
    advertise ({ advertisement, onConnection, onError }) {
      const ownAdvertiser = { onConnection, onError, response: null }

      function updateAdvertisement (nextAdvertisement) {
        if (isSameJson(nextAdvertisement, ownAdvertiser.response?.advertisement)) return
        const token = encodeHex(crypto.getRandomBytes(TOKEN_BYTES))
        ownAdvertiser.response = { token, advertisement: nextAdvertisement }
        supervisor.restartResource()
      }

      updateAdvertisement(advertisement)
      advertiser = ownAdvertiser
      radioMonitor.startMonitoring()

      return {
        update: updateAdvertisement,
        stop () {
          if (advertiser === ownAdvertiser) advertiser = null
          supervisor.reconcileResource()
        }
      }
    }
  }
}
