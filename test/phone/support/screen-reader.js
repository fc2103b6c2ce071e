// What a user can see on a phone's screen: the texts and the named controls of its topmost window.

import { getTextContent } from '#test/fakes/react-native/fabric/core-views.js'
import { listVisibleChildren } from '#test/fakes/react-native/fabric/geometry.js'

function listVisibleViews (view) {
  const isHidden = view.props.opacity === 0 || view.props.accessibilityElementsHidden ||
    view.props.importantForAccessibility === 'no-hide-descendants'
  return isHidden ? [] : [view, ...listVisibleChildren(view).flatMap(listVisibleViews)]
}

const isText = (view) => view.name === 'RCTText'

/** Returns `{ view, role, name, isDisabled }` for each. A text without a role has the role 'text'. */
export function listElements (viewTree) {
  return listVisibleViews(viewTree.windows.at(-1)).flatMap((view) => {
    const { accessibilityLabel, accessibilityRole, accessibilityState, role } = view.props
    if (!role && !accessibilityRole && !accessibilityLabel && !isText(view)) return []
    return {
      view,
      role: role ?? accessibilityRole ?? (isText(view) ? 'text' : 'none'),
      name: accessibilityLabel ?? listVisibleViews(view).filter(isText).map(getTextContent).join(' '),
      isDisabled: Boolean(accessibilityState?.disabled)
    }
  })
}

export const listViews = (viewTree, viewName) =>
  listVisibleViews(viewTree.windows.at(-1)).filter(({ name }) => name === viewName)

export const listTexts = (viewTree) => listViews(viewTree, 'RCTText').map(getTextContent)
