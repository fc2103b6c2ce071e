import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Ends any notice with `code` while the page, which shows that problem itself, is focused. `code` may be falsy. */
export function useNoticeWithdrawal (code) {
  const { withdrawNotices } = useControllers().notices
  const isFocused = useIsFocused()
  const isDuplicated = useSelector((state) => isFocused && selectNotices(state).some((notice) => notice.code === code))
  useEffect(() => { if (isDuplicated) withdrawNotices(code) }, [withdrawNotices, code, isDuplicated])
}
