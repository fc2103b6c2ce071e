import { createLoopbackStreams } from '#test/fakes/radios/byte-streams.js'
import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { testLinkContract } from '#test/support/link-contract.js'

function createPhones (context, { hostPlatform, joinerPlatform, mtu = 185 }) {
  const time = createVirtualTime()
  const streams = createLoopbackStreams({ time })
  context.after(streams.closeStreams)
  const radios = createSimulatedRadios({ time, streams, ble: { mtu } })
  const hostClock = time.createClock({ offsetUs: 5_000_000 })
  const host = radios.addPhone({ platform: hostPlatform, clock: hostClock })
  const joiner = radios.addPhone({ platform: joinerPlatform })
  return { hostLink: host.link, joinerLink: joiner.link, hostClock, waitForPromise: time.advanceUntilSettled }
}

for (const [hostPlatform, joinerPlatform, mtu] of [
  ['ios', 'ios', 185], ['android', 'ios', 23], ['ios', 'android', 517]
]) {
  const linkName = `BLE from ${joinerPlatform} to ${hostPlatform} at MTU ${mtu}`
  testLinkContract(linkName, (context) => createPhones(context, { hostPlatform, joinerPlatform, mtu }))
}

testLinkContract('the phones’ TCP sockets', (context) => {
  const { hostLink, joinerLink, ...others } = createPhones(context, { hostPlatform: 'ios', joinerPlatform: 'ios' })
  const serviceName = 'host'
  const connect = ({ signal }) => joinerLink.wifi.connect({ endpoint: { serviceName }, signal })

  function advertise (options) {
    hostLink.wifi.listen({ ...options, serviceName, includesPeerToPeer: true, onListening: () => {} })
    return hostLink.advertise(options)
  }

  return {
    ...others,
    hostLink: { ...hostLink, advertise },
    joinerLink: { ...joinerLink, connect }
  }
})
