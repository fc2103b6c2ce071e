import { View } from 'react-native'

import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

/** A page hides it with the navigation option `isTabBarHidden`. */
export function TabBar ({ state, descriptors, navigation, insets, icons }) {
  const styles = useStyles()
  const colors = useColors()
  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) return null

  return (
    <View
      role='tablist'
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'text' : 'textSecondary'
        const Icon = icons[name]

        return (
          <AppPressable
            key={key}
            role='tab'
            aria-selected={isSelected}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon size={18} strokeWidth={isSelected ? 2.5 : 1.5} color={colors[color]} />
            <AppText variant={isSelected ? 'button' : 'body'} color={color} maxFontSizeMultiplier={1.2}>
              {descriptors[key].options.title ?? name}
            </AppText>
          </AppPressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  tab: { flex: 1, height: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  pressed: { backgroundColor: colors.surfacePressed }
}))
