import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectPairing } from '#core/peers/pairing/pairing-slice.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'

/** Keeps pairing open while the screen has focus, and goes back on success unless another joiner is waiting. */
export function usePairingScreen () {
  const navigation = useNavigation()
  const slot = useRoute().params?.slot
  const { pairing } = useControllers()
  const { haptics } = useServices()
  const state = useSelector(selectPairing)
  const isFinished = state.phase === 'paired' && state.queuedCount === 0

  useFocusEffect(useCallback(() => {
    pairing.openPairing({ slot })
    return pairing.closePairing
  }, [pairing, slot]))

  useEffect(() => {
    if (!isFinished) return
    haptics.triggerFeedback('success')
    navigation.goBack()
  }, [haptics, isFinished, navigation])

  return state
}
