import { useState } from 'react'

/** Returns a view's size, which is zero before its first layout, and the `onLayout` prop that updates it. */
export function useLayoutSize () {
  const [size, setSize] = useState({ width: 0, height: 0 })
  return [size, ({ nativeEvent: { layout: { width, height } } }) => setSize({ width, height })]
}
