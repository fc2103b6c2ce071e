import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectRouteKind } from '#core/peers/route/route-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useControllers } from '#views/hooks/use-runtime.js'

import { ConnectionCard } from './connection-card.jsx'

const REFRESH_INTERVAL_MS = 1000

const ROUTE_KIND_TEXTS = {
  'shared-network': 'On a shared Wi-Fi network',
  'peer-to-peer': 'On direct Wi-Fi, with no router',
  group: 'On an Android phone’s own Wi-Fi, with no router'
}

export function ConnectionPanel ({ onClose }) {
  const { linkStatus } = useControllers()
  const connections = usePolledValue(linkStatus.listConnections, REFRESH_INTERVAL_MS)
  const routeKind = useSelector(selectRouteKind)
  const nextStep = useSelector(selectIsHost) ? 'Add a device' : 'Join a shoot'

  return (
    <Panel title='Connections' onClose={onClose}>
      {connections.length === 0 && (
        <StatusMessage title='No connections yet' message={`Choose “${nextStep}” to connect one.`} />
      )}
      {connections.map((connection) => <ConnectionCard key={connection.deviceId} {...connection} />)}
      {routeKind && connections.some(({ stats }) => stats?.transport === 'wifi') && (
        <AppText variant='caption' color='textSecondary'>{ROUTE_KIND_TEXTS[routeKind]}</AppText>
      )}
    </Panel>
  )
}
