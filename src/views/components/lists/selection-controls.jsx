import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

/** `selection` is the result of `useSelection`. */
export function SelectButton ({ selection: { canSelect, isSelecting, startSelecting, stopSelecting } }) {
  if (!canSelect) return null
  const [label, onPress] = isSelecting ? ['Done', stopSelecting] : ['Select', startSelecting]
  return <Button label={label} isCompact onPress={onPress} />
}

export function SelectionBar ({ selection: { selectedItems, isAllSelected, toggleAll }, onDelete, children }) {
  const count = selectedItems.length
  const deleteLabel = count > 0 ? `Delete ${count}` : 'Delete'

  return (
    <ButtonRow>
      <Button label={isAllSelected ? 'Select none' : 'Select all'} onPress={toggleAll} />
      <Button label={deleteLabel} variant='danger' disabled={count === 0} onPress={onDelete} />
      {children}
    </ButtonRow>
  )
}

/** A checkbox that shows a selected item's `position`. */
export function SelectionMark ({ position }) {
  const styles = useStyles()

  return (
    <View aria-hidden style={[styles.mark, position > 0 && styles.selected]}>
      {position > 0 && <AppText variant='button' color='surface' maxFontSizeMultiplier={1.3}>{position}</AppText>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    minWidth: SPACING.lg,
    minHeight: SPACING.lg,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textSecondary
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text }
}))
