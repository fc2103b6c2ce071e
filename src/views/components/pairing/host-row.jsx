import { AppText } from '#views/components/common/app-text.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatShortId, formatUpdateHint, ROLE_LABELS } from '#views/texts/device-labels.js'

import { formatGroupedCode, formatSpokenCode } from './code-display.jsx'

function getHostHint ({ hostCode, isTrusted, versionMismatch }) {
  if (versionMismatch) return formatUpdateHint(versionMismatch)
  if (isTrusted) return 'Paired: no code needed'
  return hostCode ? null : 'Open Add a device on it first'
}

export function HostRow ({ host }) {
  const { pairing } = useControllers()
  const { deviceId, name, role, hostCode } = host
  const lines = [`${ROLE_LABELS[role]} · ${formatShortId(deviceId)}`, getHostHint(host)].filter(Boolean)
  const spokenCode = hostCode && `host code ${formatSpokenCode(hostCode)}`

  return (
    <ListRow
      title={name}
      description={lines.join('\n')}
      trailing={hostCode && <AppText variant='heading'>{formatGroupedCode(hostCode)}</AppText>}
      aria-label={[name, spokenCode, ...lines].filter(Boolean).join(', ')}
      onPress={() => pairing.chooseHost(deviceId)}
    />
  )
}
