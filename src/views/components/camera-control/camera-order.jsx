import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { selectLocalSlot, selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

const MOVES = [{ direction: 'up', icon: ArrowUp, offset: -1 }, { direction: 'down', icon: ArrowDown, offset: 1 }]

/** Between takes, moves cameras to other numbers. A Lead stays camera 1. */
export function CameraOrder () {
  const { membership } = useControllers()
  const cameras = useSelector(selectMembers).filter(({ role }) => role === 'camera')
  const localSlot = useSelector(selectLocalSlot)
  const isRolling = useSelector(selectIsRolling)
  const isAvailable = (slot) => SLOTS.includes(slot) && slot !== localSlot

  return cameras.length > 0 && !isRolling && (
    <Section title='Camera order'>
      {cameras.map(({ deviceId, slot, name }) => (
        <View key={deviceId} style={styles.row}>
          <SlotChip slot={slot} />
          <AppText numberOfLines={2} style={styles.name}>{name}</AppText>
          {MOVES.map(({ direction, icon, offset }) => (
            <Button
              key={direction}
              label={`Move ${name} ${direction}`}
              icon={icon}
              isIconOnly
              disabled={!isAvailable(slot + offset)}
              onPress={() => membership.moveCamera(deviceId, slot + offset)}
            />
          ))}
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 }
})
