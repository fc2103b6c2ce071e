import { createFakeNetwork } from '#test/fakes/fake-link.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { testLinkContract } from '#test/support/link-contract.js'

testLinkContract('in memory', () => {
  const time = createVirtualTime()
  const network = createFakeNetwork({ time, jitterMs: 20, bytesPerSecond: 1e6 })
  const hostClock = time.createClock({ offsetUs: 7e9 })
  const [hostLink, joinerLink] = [hostClock, time.createClock()].map((clock) => network.createLink({ clock }))
  return { hostLink, joinerLink, hostClock, waitForPromise: time.advanceUntilSettled }
})
