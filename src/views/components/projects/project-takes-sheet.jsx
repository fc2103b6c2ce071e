import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Film from 'lucide-react-native/icons/film'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { findJoinProblem } from '#core/library/projects/project.js'
import { selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { PagedRows } from '#views/components/lists/paged-rows.jsx'
import { formatEditedLength } from '#views/components/takes/take-description.js'
import { TakeThumbnail } from '#views/components/takes/take-thumbnail.jsx'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'
import { getTakeName } from '#views/texts/take-names.js'

const PROJECT_PAGE_ROW_COUNT = 30
const OTHER_PAGE_ROW_COUNT = 10

export const ProjectTakesSheet = ({ composition, onClose }) =>
  <Sheet title='Takes in this project' onClose={onClose}><ProjectTakes composition={composition} /></Sheet>

export const EmptyProject = ({ composition }) => (
  <>
    <StatusMessage icon={Film} title='This project has no video' message='Add a take, or go back and remove it.' />
    <ProjectTakes composition={composition} />
  </>
)

/** Reorders, removes and adds takes. */
function ProjectTakes ({ composition: { id, takes } }) {
  const { projects } = useControllers()
  const takeIds = takes.map((take) => take.id)
  const otherTakes = useSelector(selectTakesNewestFirst)
    .filter((take) => !takeIds.includes(take.id) && take.fps === (takes[0] ?? take).fps && !findJoinProblem([take]))

  /** A null `index` removes the take. */
  function moveTake (take, index) {
    const nextIds = takeIds.filter((takeId) => takeId !== take.id)
    if (index !== null) nextIds.splice(index, 0, take.id)
    projects.setProjectTakes(id, nextIds)
  }

  const renderProjectTake = (take, index) => (
    <TakeLine key={take.id} take={take}>
      <LineButton
        label={`Move take ${take.number} earlier`}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => moveTake(take, index - 1)}
      />
      <LineButton
        label={`Move take ${take.number} later`}
        icon={ArrowDown}
        disabled={index === takes.length - 1}
        onPress={() => moveTake(take, index + 1)}
      />
      <LineButton
        label={`Remove take ${take.number} from the project`}
        icon={X}
        disabled={takes.length === 1}
        ignoresSecondTap
        onPress={() => moveTake(take, null)}
      />
    </TakeLine>
  )

  const renderOtherTake = (take) => (
    <TakeLine key={take.id} take={take}>
      <LineButton label={`Add take ${take.number}`} icon={Plus} onPress={() => moveTake(take, takes.length)} />
    </TakeLine>
  )

  return (
    <>
      {takes.length > 0 && (
        <Section title='In order'>
          <PagedRows items={takes} pageCount={PROJECT_PAGE_ROW_COUNT} renderItem={renderProjectTake} />
        </Section>
      )}
      {otherTakes.length > 0 && (
        <Section title='Other takes'>
          <PagedRows items={otherTakes} pageCount={OTHER_PAGE_ROW_COUNT} renderItem={renderOtherTake} />
        </Section>
      )}
    </>
  )
}

const LineButton = (props) => <Button variant='plain' isIconOnly {...props} />

function TakeLine ({ take, children }) {
  const styles = useStyles()
  const isLargeText = useIsLargeText()

  return (
    <View style={styles.line}>
      {!isLargeText && <TakeThumbnail take={take} style={styles.thumbnail} />}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <AppText variant='button' numberOfLines={2}>{getTakeName(take)}</AppText>
        <AppText variant='caption' color='textSecondary'>{formatEditedLength([take])}</AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', ...getCardStyle(colors) },
  thumbnail: { width: 64, height: 36, marginLeft: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 0, padding: SPACING.sm },
  // On a phone in portrait, this width leaves room for one button. Three wrap to a line of their own.
  largeText: { flexBasis: 256 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' }
}))
