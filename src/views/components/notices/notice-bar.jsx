import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { createTopmostHook } from '#views/hooks/use-is-topmost.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { MAX_CONTENT_WIDTH, SPACING } from '#views/styles/tokens.js'

import { NoticeActionButton } from './notice-action-button.jsx'
import { ProblemAlert } from './problem-alert.jsx'

const MAX_WINDOW_FRACTION = 0.3

// A page and the sheet above it each have a bar.
const useIsTopmost = createTopmostHook()

/** The newest notice, in space of its own, on a page or sheet that has no status line. */
export function NoticeBar () {
  const { notices } = useControllers()
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION
  const isTopmost = useIsTopmost()
  const notice = useSelector(selectNotices).at(-1)
  if (!notice || !isTopmost) return null

  return (
    <ScrollView style={[styles.bar, { maxHeight }]} contentContainerStyle={styles.content}>
      <ProblemAlert problem={notice} onDismiss={() => notices.dismissNotice(notice.id)}>
        <NoticeActionButton notice={notice} />
      </ProblemAlert>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: SPACING.sm },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.md }
})
