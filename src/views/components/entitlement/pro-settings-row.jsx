import { useSelector } from 'react-redux'

import { selectEntitlement, selectIsPurchasePending } from '#core/device/entitlement/entitlement-slice.js'
import { ListRow } from '#views/components/common/list-row.jsx'

import { getTierText } from './tier-text.js'

export function ProSettingsRow ({ onPress }) {
  const { title } = getTierText(useSelector(selectEntitlement))
  const description = `Your plan: ${title}${useSelector(selectIsPurchasePending) ? '. A purchase is pending.' : ''}`
  return <ListRow title='Tallycut Pro' description={description} onPress={onPress} />
}
