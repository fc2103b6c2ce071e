// Applies React Native's layout props to a node of Yoga, the layout engine that the phones use.

import Yoga from 'yoga-layout'

const config = Yoga.Config.create()
// As YogaLayoutableShadowNode.cpp sets it by default.
config.setErrata(Yoga.ERRATA_ALL)
config.setPointScaleFactor(3)

export const createYogaNode = () => Yoga.Node.create(config)

const DEFAULT_NODE = createYogaNode()
const EDGE_NAMES = ['', 'Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical']
// The other edges' position props have the edge's own name (propsConversions.h).
const INSET_PROPS = { '': 'inset', Horizontal: 'insetInline', Vertical: 'insetBlock' }
const VALUE_PROPS = [
  'aspectRatio', 'flex', 'flexBasis', 'flexGrow', 'flexShrink', 'height', 'maxHeight', 'maxWidth', 'minHeight',
  'minWidth', 'width'
]
const ENUM_PREFIXES = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW'
}

const getSetterName = (propName) => `set${propName[0].toUpperCase()}${propName.slice(1)}`
const getConstant = (prefix, name) =>
  Yoga[`${prefix}_${name.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`]

const setters = new Map([
  ['position', (node, value) => node.setPositionType(getConstant('POSITION_TYPE', value))],
  ['gap', (node, value) => node.setGap(Yoga.GUTTER_ALL, value)],
  ['rowGap', (node, value) => node.setGap(Yoga.GUTTER_ROW, value)],
  ['columnGap', (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value)]
])
for (const name of VALUE_PROPS) setters.set(name, (node, value) => node[getSetterName(name)](value))
for (const [name, prefix] of Object.entries(ENUM_PREFIXES)) {
  setters.set(name, (node, value) => node[getSetterName(name)](getConstant(prefix, value)))
}
for (const edgeName of EDGE_NAMES) {
  const edge = getConstant('EDGE', edgeName || 'all')
  setters.set(`margin${edgeName}`, (node, value) => node.setMargin(edge, value))
  setters.set(`padding${edgeName}`, (node, value) => node.setPadding(edge, value))
  setters.set(`border${edgeName}Width`, (node, value) => node.setBorder(edge, value))
  setters.set(INSET_PROPS[edgeName] ?? edgeName.toLowerCase(), (node, value) => node.setPosition(edge, value))
}

const appliedStyles = new WeakMap()

/** Leaves the node clean when no layout prop changed. */
export function applyYogaStyle (node, props) {
  const entries = Object.entries(props).filter(([name, value]) => setters.has(name) && value !== null)
  const style = JSON.stringify(entries)
  if (appliedStyles.get(node) === style) return
  appliedStyles.set(node, style)
  node.copyStyle(DEFAULT_NODE)
  for (const [name, value] of entries) setters.get(name)(node, value)
}
