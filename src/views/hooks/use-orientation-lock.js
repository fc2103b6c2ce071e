import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useIsLandscape } from './use-is-landscape.js'

/** Keeps the page in its current orientation while `isLocked`. */
export function useOrientationLock (isLocked) {
  const navigation = useNavigation()
  const currentOrientation = useIsLandscape() ? 'landscape' : 'portrait'
  const orientation = isLocked ? currentOrientation : 'default'
  useEffect(() => { navigation.setOptions({ orientation }) }, [navigation, orientation])
}
