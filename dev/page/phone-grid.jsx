import { useCallback, useState } from 'react'
import { useSelector } from 'react-redux'

import { getDeviceName } from '#dev/device-models.js'

import { PhoneCard } from './phone-card.jsx'
import { BEZEL_WIDTH, CARD_GAP, computeGridScale, getBodySize, isWindowNarrow } from './phone-layout.js'
import { selectPhones } from './phone-selectors.js'

/** Shows every phone at one scale, or in a narrow window one phone at full size while the others keep running. */
export function PhoneGrid () {
  const phones = useSelector(selectPhones)
  const [area, setArea] = useState(null)
  const [selectedNumber, setSelectedNumber] = useState(1)
  const selectedPhone = phones.find(({ number }) => number === selectedNumber) ?? phones[0]

  const subscribeToAreaSize = useCallback((element) => {
    const observer = new ResizeObserver(([{ contentRect: { width, height } }]) =>
      setArea({ width, height, isNarrow: isWindowNarrow() }))
    observer.observe(element)
    return () => observer.disconnect()
  }, [])

  const getCardLayout = (phone) => area.isNarrow
    ? { scale: Math.min(1, area.width / getBodySize(phone, 0).width), bezelWidth: 0, isHidden: phone !== selectedPhone }
    : { scale: computeGridScale(phones, area), bezelWidth: BEZEL_WIDTH }

  return (
    <main ref={subscribeToAreaSize} className='phone-grid' style={{ gap: CARD_GAP }}>
      {area?.isNarrow && (
        <nav className='phone-tabs' aria-label='Phone to show'>
          {phones.map((phone) => (
            <button
              key={phone.number}
              aria-pressed={phone === selectedPhone}
              onClick={() => setSelectedNumber(phone.number)}
            >
              {getDeviceName(phone)}
            </button>
          ))}
        </nav>
      )}
      {area && phones.map((phone) => <PhoneCard key={phone.number} phone={phone} {...getCardLayout(phone)} />)}
    </main>
  )
}
