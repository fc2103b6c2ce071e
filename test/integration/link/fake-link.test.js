import { createRealTime } from '#bench/support/real-time.js'
import { createTcpLink } from '#desktop/link/tcp-link.js'
import { LOOPBACK_HOST, createFakeDiscovery } from '#test/fakes/fake-discovery.js'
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

testLinkContract('TCP', (context) => {
  const time = createRealTime()
  context.after(time.dispose)
  const clock = time.createClock()
  const { addDevice } = createFakeDiscovery({ clock })
  const createLink = () => createTcpLink({ clock, discovery: addDevice(), listenHost: LOOPBACK_HOST })
  return { hostLink: createLink(), joinerLink: createLink(), hostClock: clock }
})
