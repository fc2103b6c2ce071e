import { useState } from 'react'
import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { Section } from '#views/components/common/section.jsx'
import { formatBytes, formatCount } from '#views/texts/format.js'

import { ActionForm } from './action-form.jsx'
import { CompanionAlert } from './companion-alert.jsx'
import { runAction } from './companion-api.js'

const COLLAPSED_NAME_COUNT = 8

const OUTCOME_TEXTS = {
  added: (count) => `${formatCount(count, 'original')} added`,
  alreadyImported: (count) => `${formatCount(count, 'file')} already imported`,
  takeNotImported: (count) => `${formatCount(count, 'file')} not added. Import the take first, then add again`,
  unreadable: (count) => `${formatCount(count, 'item')} could not be read`,
  unmatched: (count) => `${formatCount(count, 'file')} matched no take, left alone`
}

function OutcomeList ({ outcome, count, names }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const shownNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT)
  const hiddenCount = count - shownNames.length
  const title = OUTCOME_TEXTS[outcome](count)

  return (
    <View role='group' aria-label={title}>
      <AppText color={outcome === 'unreadable' ? 'warning' : 'text'}>{title}</AppText>
      {shownNames.map((name) => <AppText key={name} variant='caption' color='textSecondary'>{name}</AppText>)}
      {hiddenCount > 0 && (isExpanded
        ? <AppText variant='caption' color='textSecondary'>and {hiddenCount} more</AppText>
        : <Button label={`Show ${hiddenCount} more`} variant='plain' onPress={() => setIsExpanded(true)} />
      )}
    </View>
  )
}

function DirectoryResult ({ path, phase, activeFile, resultsByOutcome, problem }) {
  const outcomes = Object.keys(OUTCOME_TEXTS).filter((outcome) => resultsByOutcome[outcome])
  const heading = { running: 'Reading', stopped: 'Stopped reading', finished: outcomes.length ? 'In' : 'No files in' }

  return (
    <>
      <AppText variant='caption' color='textSecondary'>{heading[phase]} {path}</AppText>
      {activeFile && (
        <>
          <ProgressBar label={`Copy of ${activeFile.name}`} fraction={activeFile.copiedBytes / activeFile.totalBytes} />
          <AppText variant='caption' color='textSecondary'>
            {activeFile.name}: {formatBytes(activeFile.copiedBytes)} of {formatBytes(activeFile.totalBytes)}
          </AppText>
        </>
      )}
      {phase === 'running' && <Button label='Stop adding' onPress={() => runAction('stopDirectoryImport')} />}
      {problem && <CompanionAlert problem={problem} />}
      {outcomes.map((outcome) => <OutcomeList key={outcome} outcome={outcome} {...resultsByOutcome[outcome]} />)}
    </>
  )
}

/** Adds originals from a directory, and says what became of each file in it. */
export function DirectoryPanel ({ directoryImport }) {
  return (
    <Section title='Originals from a folder'>
      <AppText color='textSecondary'>
        An SSD, or files that were sent to you, under any name. Each one replaces its 1080p copy.
      </AppText>
      <ActionForm
        actionName='importDirectory'
        label='Path of the folder or file'
        placeholder='~/Downloads'
        buttonLabel='Add originals'
        maxLength={4096}
      />
      {directoryImport && <DirectoryResult {...directoryImport} />}
    </Section>
  )
}
