import { useSelector } from 'react-redux'

import { getDeviceName } from '#dev/device-models.js'

import { selectPhones } from './phone-selectors.js'

/** The system notifications that the phones are showing. */
export function NotificationList () {
  const phones = useSelector(selectPhones).filter(({ indicators }) => indicators.notification)

  return (
    <div className='notifications' role='log' aria-label='Notifications'>
      {phones.map((phone) => (
        <article key={phone.number}>
          <span>Notification on {getDeviceName(phone)}</span>
          <b>{phone.indicators.notification.title}</b>
          {phone.indicators.notification.body}
        </article>
      ))}
    </div>
  )
}
