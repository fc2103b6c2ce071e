import Star from 'lucide-react-native/icons/star'

import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

export const FilledStar = (props) => <Star {...props} fill={props.color} />

/** Returns the `icon`, and the pressable's props, of a control that stars `take`. */
export function useStarProps ({ id, number, isStarred = false }) {
  const { takes } = useControllers()
  return {
    icon: isStarred ? FilledStar : Star,
    role: 'switch',
    'aria-label': `Star take ${number}`,
    'aria-checked': isStarred,
    onPress: () => takes.setTakeStarred(id, !isStarred)
  }
}

export function StarButton ({ take, ...buttonProps }) {
  return <Button label='Star' {...useStarProps(take)} {...buttonProps} />
}
