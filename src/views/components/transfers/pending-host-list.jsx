import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectPendingHosts } from '#core/library/transfers/pending-hosts.js'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { formatPendingHost } from './pending-host-text.js'

/** Each host that waits for a proxy. Its row joins that host, after pairing again if need be. */
export function PendingHostList () {
  const navigation = useNavigation()
  const { membership } = useControllers()
  const hosts = useSelector(selectPendingHosts)

  function joinHost ({ deviceId, isTrusted }) {
    membership.enterRole('camera')
    navigation.navigate('Camera')
    if (isTrusted) membership.joinHost(deviceId)
    else navigation.navigate('JoinPairing')
  }

  return hosts.length > 0 && (
    <Section title='Copies to send'>
      {hosts.map((host) => (
        <ListRow
          key={host.deviceId}
          title={formatPendingHost(host)}
          description={host.isTrusted ? 'Open the shoot on it, then tap here to send.' : 'Tap to pair again and send.'}
          onPress={() => joinHost(host)}
        />
      ))}
    </Section>
  )
}
