import { useNavigation, useRoute } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectRole } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

/** Returns `{ label, onPress }` for the page that `notice` links to, or null. A press also ends the notice. */
export function useNoticeAction (notice) {
  const navigation = useNavigation()
  const route = useRoute()
  const { notices } = useControllers()
  const hasRole = useSelector((state) => selectRole(state) !== null)
  const action = notice && getCodeText(notice).action
  if (!action || !(hasRole || action.isGlobal) || action.routeName === route.name) return null

  function onPress () {
    notices.dismissNotice(notice.id)
    navigation.navigate(action.routeName)
  }

  return { label: action.label, onPress }
}

export function NoticeActionButton ({ notice }) {
  const action = useNoticeAction(notice)
  return action && <Button {...action} />
}
