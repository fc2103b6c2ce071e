// The guarantees that every simulated shoot must keep.
//
// - coverage: Each frame that a camera wrote between Roll and Cut can be chosen in that take, from a byte-identical
//   proxy. The edit shows the phone that was on air.
// - alignment: Both ends of each clip are within a frame of their true time and of every other clip. Only a boot that
//   no clock sample links to the take has unaligned clips.
// - roles: Phones in range connect within 20 s and stay connected. No correct phone violates the protocol, and a
//   violation is named.
// - priority: A connected camera records within 7 s. Nothing is downloaded or rendered into a recording's last
//   gigabyte. Minutes left are within 5% after a minute.
// - progress: Every transfer and repair finishes. None waits 12 s without a reason, and no download starts again on a
//   healthy disk.
// - integrity: A take has exactly the switches, markers and Cut that its host accepted, and its own number. Every
//   intact file is listed with its true duration.
// - vault: No phone keeps a vault take in plaintext. The vault stays on, and its recovery code opens every item.
//
// The oracle accepts the loss of what no phone can know:
//
// - Two boots that exchanged fewer than 16 pings under 250 ms may be off by a further half of their median round trip.
// - What precedes a boot's first ping may be off by the drift until that ping, unless the phones measured their skew.
// - An app that ends within 0.2 s of an event, or within 5.5 s of a disk fault that covered it, may lose that clock
//   sample, first-frame time or take number. After a disk fault, a host may also lose switches, markers and its Cut.
// - A clip whose record and backup are both lost may be unaligned and lose its vault flag. An unaligned clip is only in
//   the take for which it was recorded.
// - A download may start again after the user deletes its take.
// - A take that nobody stopped need not include footage from after the next Roll, and a fifth phone gets no slot.

export const GUARANTEES = ['coverage', 'alignment', 'roles', 'priority', 'progress', 'integrity', 'vault']

export const createViolation = (guarantee, message) =>
  Object.assign(new Error(`${guarantee}: ${message}`), { guarantee })

export function assertGuarantee (guarantee, isMet, message) {
  if (!isMet) throw createViolation(guarantee, message)
}
