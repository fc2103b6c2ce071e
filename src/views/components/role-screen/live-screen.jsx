import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AdjusterProvider } from '#views/components/camera-control/adjuster-provider.jsx'
import { TALLY_FRAME_WIDTH } from '#views/components/camera/tally-frame.jsx'
import { MaxFontScaleContext } from '#views/components/common/app-text.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { PanelProvider } from '#views/components/panel/panel-provider.jsx'
import { LastTakeProvider } from '#views/components/transfers/last-take-provider.jsx'
import { SPACING } from '#views/styles/tokens.js'

import { Countdown } from './countdown.jsx'
import { RoleGuard } from './role-guard.jsx'

const MIN_EDGE_PADDING = TALLY_FRAME_WIDTH + SPACING.xs
// A panel on a small phone is 240 dp wide. At a larger scale it would fit about one word on a line.
const MAX_FONT_SCALE = 1.5

/**
 * The root of the Lead, Camera, Deck and Remote pages. `children` stay clear of the notch, the home bar and `frame`.
 */
export function LiveScreen ({ role, frame, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const [paddingTop, paddingRight, paddingBottom, paddingLeft] =
    [top, right, bottom, left].map((inset) => Math.max(inset, MIN_EDGE_PADDING))

  return (
    <Screen scheme='dark' edges={[]} isScrollable={false} hasStatusLine>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <PanelProvider>
          <LastTakeProvider>
            <AdjusterProvider>
              <RoleGuard role={role} />
              <View style={{ flex: 1, paddingTop, paddingRight, paddingBottom, paddingLeft }}>{children}</View>
              {frame}
              <Countdown />
            </AdjusterProvider>
          </LastTakeProvider>
        </PanelProvider>
      </MaxFontScaleContext>
    </Screen>
  )
}
