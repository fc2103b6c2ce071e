import { useSelector } from 'react-redux'

import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { createTopmostHook } from '#views/hooks/use-is-topmost.js'
import { useControllers } from '#views/hooks/use-runtime.js'

import { AlertBar } from './alert-bar.jsx'
import { NoticeActionButton } from './notice-action-button.jsx'

// A page and the sheet above it each have a bar.
const useIsTopmost = createTopmostHook()

/** The newest notice, on a page or sheet that has no status line. */
export function NoticeBar ({ style }) {
  const { notices } = useControllers()
  const isTopmost = useIsTopmost()
  const notice = useSelector(selectNotices).at(-1)
  if (!notice || !isTopmost) return null

  return (
    <AlertBar problem={notice} style={style} onDismiss={() => notices.dismissNotice(notice.id)}>
      <NoticeActionButton notice={notice} />
    </AlertBar>
  )
}
