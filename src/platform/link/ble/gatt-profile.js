// The GATT service and the packets that cross it. docs/radios.md describes both.

export const SERVICE_UUID = '7a11c070-52d3-4c8e-9b6f-3e41a9d0c215'
export const WRITE_UUID = '7a11c071-52d3-4c8e-9b6f-3e41a9d0c215'
export const NOTIFY_UUID = '7a11c072-52d3-4c8e-9b6f-3e41a9d0c215'

export const PACKET_TYPES = { query: 1, advertisement: 2, open: 3, accept: 4, data: 5, close: 6 }
