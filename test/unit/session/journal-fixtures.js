// A start event and switch events for journal tests.

export const TAKE_ID = '11111111-1111-4111-8111-111111111111'

export const START_EVENT = {
  type: 'start',
  take: {
    id: TAKE_ID,
    sessionId: '22222222-2222-4222-8222-222222222222',
    hostDeviceId: '33333333-3333-4333-8333-333333333333',
    hostRole: 'lead',
    number: 1,
    createdAt: '2027-01-08T14:02:31.000Z',
    startUs: 1e6,
    startTC: 0,
    fps: 25,
    orientation: 'landscape',
    initialSlot: 1,
    tier: 'pro',
    limitMs: null,
    cameras: [{ deviceId: '33333333-3333-4333-8333-333333333333', slot: 1, name: 'Zoë 🎥' }]
  }
}

export const createSwitchEvent = (atFrame) => ({ type: 'switch', atFrame, slot: atFrame % 4 + 1 })
