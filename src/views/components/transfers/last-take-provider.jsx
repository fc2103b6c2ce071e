import { useRoute } from '@react-navigation/native'
import { createContext, use, useState } from 'react'
import { useSelector } from 'react-redux'

import { isTakeEditable } from '#core/library/takes/take.js'
import { selectTakeById, selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectCurrentTake } from '#core/shoot/session/session-selectors.js'

const LastTakeIdContext = createContext(null)

const selectReceivingTakeId = (state) => selectTakesNewestFirst(state).find(({ status }) => status === 'receiving')?.id

/**
 * The shoot's last take. Before the first Roll it is the take whose transfers the shoot was opened to finish: the
 * route's `takeId`, or else the newest one that is receiving.
 */
export function LastTakeProvider ({ children }) {
  const [receivingTakeId] = useState(useSelector(selectReceivingTakeId))
  const resumedTakeId = useRoute().params?.takeId ?? receivingTakeId
  const lastTakeId = useSelector((state) => selectCurrentTake(state)?.id ?? resumedTakeId)
  return <LastTakeIdContext value={lastTakeId}>{children}</LastTakeIdContext>
}

function useLastTake (isMatch) {
  const takeId = use(LastTakeIdContext)

  return useSelector((state) => {
    const take = selectIsHost(state) && selectTakeById(state, takeId)
    return take && isMatch(take) ? take : null
  })
}

// The host's last take, or null until it is editable (`useReadyTake`) or stopped (`useStoppedTake`).
export const useReadyTake = () => useLastTake(isTakeEditable)
export const useStoppedTake = () => useLastTake(({ isStopped }) => isStopped)
