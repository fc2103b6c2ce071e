// A series: what one member measured of one host's clock, within one boot of each. At the member's local time `atUs`,
// the host's local time was within `errorUs` of `atUs + offsetUs`.

import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  COUNT_SCHEMA, defineArray, defineInteger, defineObject, INSTANT_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

import { CLOCK_TIME_SCHEMA, MAX_CLOCK_TIME_US } from './placement-schemas.js'

export const MAX_SERIES_SAMPLE_COUNT = 48
/** The maximum number of samples in one message. It keeps the message near 1 KB, for BLE. */
export const MAX_MESSAGE_SAMPLE_COUNT = 12
const MAX_SERIES_COUNT = 128
/** The maximum number of series from one member, so that a single peer cannot evict those of the others. */
export const MAX_MEMBER_SERIES_COUNT = 32

const BOOT_SCHEMA = defineObject({ deviceId: UUID_SCHEMA, bootId: UUID_SCHEMA })
const SAMPLE_SCHEMA =
  defineObject({ atUs: CLOCK_TIME_SCHEMA, offsetUs: CLOCK_TIME_SCHEMA, errorUs: defineInteger(0, MAX_CLOCK_TIME_US) })

/** `wallOriginUs` is the member's wall time at its local time 0. */
const defineSeriesProperties = (maxSampleCount) =>
  ({ host: BOOT_SCHEMA, wallOriginUs: INSTANT_SCHEMA, samples: defineArray(SAMPLE_SCHEMA, maxSampleCount) })

export const CLOCK_SERIES_FORMAT = {
  version: 1,
  // `revision` orders the series by their last change, without a clock.
  schema: defineObject({
    id: STRING_SCHEMA, revision: COUNT_SCHEMA, member: BOOT_SCHEMA, ...defineSeriesProperties(MAX_SERIES_SAMPLE_COUNT)
  })
}

export const CLOCK_EVIDENCE_MESSAGE_TYPES = {
  // The member is the sender, whatever its role is now.
  'clock/evidence': {
    channel: 'control',
    senders: PHONE_ROLES,
    isCommand: true,
    schema: defineObject({ bootId: UUID_SCHEMA, ...defineSeriesProperties(MAX_MESSAGE_SAMPLE_COUNT) })
  }
}

/**
 * Returns at most MAX_SERIES_SAMPLE_COUNT samples, sorted by time. It repeatedly removes the less precise of the two
 * closest samples, which preserves those on both sides of an outage.
 */
export function mergeSamples (samples, newSamples) {
  const merged = [...samples, ...newSamples].sort((left, right) => left.atUs - right.atUs)
  while (merged.length > MAX_SERIES_SAMPLE_COUNT) {
    const gapsUs = merged.slice(1).map(({ atUs }, index) => atUs - merged[index].atUs)
    const index = gapsUs.indexOf(Math.min(...gapsUs))
    merged.splice(merged[index].errorUs > merged[index + 1].errorUs ? index : index + 1, 1)
  }
  return merged
}

export const sortNewestFirst = (evidence) => [...evidence].sort((left, right) => right.revision - left.revision)

/** Returns the series to evict after one was added for `memberDeviceId`, or undefined if both limits hold. */
export function findExcessSeries (evidence, memberDeviceId) {
  const sortedSeries = sortNewestFirst(evidence)
  return sortedSeries.filter(({ member }) => member.deviceId === memberDeviceId)[MAX_MEMBER_SERIES_COUNT] ??
    sortedSeries[MAX_SERIES_COUNT]
}
