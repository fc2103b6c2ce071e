import { useState } from 'react'

import { Button } from '#views/components/common/button.jsx'

/** Rows that are not virtualised: the first `initialCount`, and a button that adds `pageCount` more. */
export function PagedRows ({ items, pageCount, initialCount = pageCount, moreLabel = 'Show more', renderItem }) {
  const [rowCount, setRowCount] = useState(initialCount)

  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && <Button label={moreLabel} onPress={() => setRowCount(rowCount + pageCount)} />}
    </>
  )
}
