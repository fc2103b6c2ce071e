import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { useServices } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatDay, getDayKey } from '#views/texts/format.js'

import { PageList } from './page-list.jsx'

/** Returns the items of each day, by the id of that day's first item. */
function groupByDay (items) {
  const itemsByFirstId = new Map()
  let day = null
  for (const item of items) {
    const key = getDayKey(item.createdAt)
    if (key !== day?.key) {
      day = { key, items: [] }
      itemsByFirstId.set(item.id, day.items)
    }
    day.items.push(item)
  }
  return itemsByFirstId
}

/** A PageList with a heading for each day. `data` is in time order. `summarizeItems` describes a day's items. */
export function DayList ({ data, summarizeItems, renderItem, ...listProps }) {
  const { clock } = useServices()
  const itemsByFirstId = useMemo(() => groupByDay(data), [data])

  const renderWithHeading = ({ item, index }) => (
    <>
      {itemsByFirstId.has(item.id) && (
        <AppText
          role='heading'
          variant='label'
          color='textSecondary'
          style={[styles.heading, index > 0 && styles.spaced]}
        >
          {formatDay(item.createdAt, clock.getWallTimeMs())} · {summarizeItems(itemsByFirstId.get(item.id))}
        </AppText>
      )}
      {renderItem({ item })}
    </>
  )

  return <PageList data={data} renderItem={renderWithHeading} {...listProps} />
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  spaced: { marginTop: SPACING.md }
})
