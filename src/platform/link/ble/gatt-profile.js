// The GATT service and the packets that cross it. Nothing is encrypted or bonded at this layer.
//
// The advertising data is SERVICE_UUID and a token of 8 hexadecimal digits: the local name on iOS, and the scan
// response's service data on Android. A packet is a type byte, a channel byte and a payload. Each Connection is a
// channel from 1 to 255, which the central chooses.
//
//   query          Central     Asks for the advertisement, on channel 0.
//   advertisement  Peripheral  UTF-8 JSON: `{ token, advertisement }`, or `null` when not advertising.
//   open           Central     Opens the channel. `data` may follow at once.
//   accept         Peripheral  Answers `open`. A refusal is `close`.
//   data           Either      One message. On a channel that is not open, the answer is `close`.
//   close          Either      Ends the channel.

export const SERVICE_UUID = '7a11c070-52d3-4c8e-9b6f-3e41a9d0c215'
export const WRITE_UUID = '7a11c071-52d3-4c8e-9b6f-3e41a9d0c215'
export const NOTIFY_UUID = '7a11c072-52d3-4c8e-9b6f-3e41a9d0c215'

export const PACKET_TYPES = { query: 1, advertisement: 2, open: 3, accept: 4, data: 5, close: 6 }
