// The GATT server and advertiser, which react-native-ble-plx lacks. Values cross as base64.

export const BLE_PERIPHERAL_MODULE = {
  name: 'TallycutBlePeripheral',
  platforms: ['ios', 'android'],
  methods: {
    // Adds the service unless it exists, then advertises its UUID and `token`.
    startAdvertising: ['serviceUuid', 'writeUuid', 'notifyUuid', 'token'],
    // Keeps the service, so connected centrals stay connected.
    stopAdvertising: [],
    // Resolves when the stack has accepted the value. Rejects when the central is not subscribed.
    sendNotification: ['centralId', 'value']
  },
  events: [
    'centralWrote', // { centralId, value, mtu, receivedAtUs }
    'centralUnsubscribed' // { centralId }
  ]
}
