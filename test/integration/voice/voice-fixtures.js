import { setUpShoot } from '#test/integration/session/session-fixtures.js'

/** `delaysMs` has each device's recognition delay, from the host on. Null leaves its voice off. */
export async function setUpVoiceShoot (context, { delaysMs, ...options }) {
  const shoot = await setUpShoot(context, options)
  const { rig: { devices }, time } = shoot
  for (const [index, { services, controllers }] of devices.entries()) {
    services.speech.conditions.recognitionDelayMs = delaysMs[index]
    await controllers.voice.setEnabled(delaysMs[index] !== null)
  }
  await time.advanceClock(1000)

  return {
    ...shoot,
    listShownNoticeCodes: () => devices.flatMap((device) => device.listShownNoticeCodes()),
    async speakPhrase (text, advanceMs = 2000) {
      for (const { services } of devices) services.speech.speakPhrase(text)
      await time.advanceClock(advanceMs)
    }
  }
}
