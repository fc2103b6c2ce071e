import { View } from 'react-native'

import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, DISABLED_OPACITY } from '#views/styles/tokens.js'

import { ListRow } from './list-row.jsx'

export function ToggleRow ({ title, description, value, disabled, onChange }) {
  const styles = useStyles()

  return (
    <ListRow
      role='switch'
      aria-checked={value}
      title={title}
      description={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 44, padding: 3, borderWidth: BORDER_WIDTH, borderColor: colors.textSecondary },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.text, backgroundColor: colors.text },
  thumb: { width: 16, height: 16, backgroundColor: colors.textSecondary },
  checkedThumb: { backgroundColor: colors.surface },
  disabled: { opacity: DISABLED_OPACITY }
}))
