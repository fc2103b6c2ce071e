import { AppText } from '#views/components/common/app-text.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '#views/texts/privacy-policy.js'

export function PrivacyPage () {
  return (
    <Screen title='Privacy policy'>
      <AppText variant='heading'>{PRIVACY_SUMMARY}</AppText>
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => <AppText key={paragraph}>{paragraph}</AppText>)}
        </Section>
      ))}
    </Screen>
  )
}
