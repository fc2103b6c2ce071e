import { OptionGroup } from './option-group.jsx'
import { Section } from './section.jsx'

/** A titled choice among `values`. `children` follow the options. */
export function OptionSection ({ title, values, formatValue = String, children, ...groupProps }) {
  return (
    <Section title={title}>
      <OptionGroup
        label={title}
        options={values.map((value) => ({ value, label: formatValue(value) }))}
        {...groupProps}
      />
      {children}
    </Section>
  )
}
