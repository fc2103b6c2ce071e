import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectRequest } from '#core/device/entitlement/entitlement-slice.js'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Returns `{ isBusy, outcome }`. The outcome is cleared when the user leaves the screen. */
export function useRequest (name) {
  const { entitlement } = useControllers()
  useEffect(() => () => entitlement.clearOutcome(name), [entitlement, name])
  return useSelector((state) => selectRequest(state, name))
}

/** Listens to `loans` only while the screen is shown, so no connection is open during a shoot. */
export function useLoanListener (loans) {
  const { entitlement } = useControllers()
  const joinedCodes = loans.map(({ code }) => code).join()

  useFocusEffect(useCallback(() => {
    if (joinedCodes) return entitlement.subscribeLoans(joinedCodes.split(','))
  }, [entitlement, joinedCodes]))
}
