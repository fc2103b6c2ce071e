import { useNavigation, useRoute } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { RIG_VALUE_FORMATTERS } from '#views/texts/camera-labels.js'
import { getCodeText } from '#views/texts/code-texts.js'

/** Returns `{ label, onPress }` for the fix of a mismatch or the page that `notice` links to, or null. */
export function useNoticeAction (notice) {
  const navigation = useNavigation()
  const route = useRoute()
  const { cameraControl, notices } = useControllers()
  const hasRole = useSelector((state) => selectRole(state) !== null)
  const fix = useSelector(selectIsHost) && notice?.params?.fix
  if (fix) {
    const valueTexts = Object.entries(fix).map(([key, value]) => RIG_VALUE_FORMATTERS[key](value))
    return { label: `All to ${valueTexts.join(' ')}`, onPress: () => cameraControl.setRigFormat(fix) }
  }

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
