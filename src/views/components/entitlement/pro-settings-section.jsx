import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectEntitlement, selectIsPurchasePending } from '#core/device/entitlement/entitlement-slice.js'
import { MAX_LOAN_DAYS } from '#core/device/entitlement/loan-rules.js'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'

import { getTierText } from './tier-text.js'

export function ProSettingsSection () {
  const navigation = useNavigation()
  const { title } = getTierText(useSelector(selectEntitlement))
  const description = `Your plan: ${title}${useSelector(selectIsPurchasePending) ? '. A purchase is pending.' : ''}`

  return (
    <Section title='Pro and seats'>
      <ListRow title='Tallycut Pro' description={description} onPress={() => navigation.navigate('Pro')} />
      <ListRow
        title='Lend a seat'
        description={`Give family or crew Pro for up to ${MAX_LOAN_DAYS} days.`}
        onPress={() => navigation.navigate('LendSeat')}
      />
      <ListRow
        title='Redeem a seat'
        description='Type a code that someone lent you.'
        onPress={() => navigation.navigate('RedeemSeat')}
      />
    </Section>
  )
}
