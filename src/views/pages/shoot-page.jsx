import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ROLE_OPTIONS } from '#views/components/shoot/role-options.js'
import { ShootHeader } from '#views/components/shoot/shoot-header.jsx'

export function ShootPage ({ navigation }) {
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ShootHeader />
      <Section title='Use this phone as'>
        {Object.entries(ROLE_OPTIONS).map(([role, { title, description, routeName }]) => (
          <ListRow key={role} title={title} description={description} onPress={() => navigation.navigate(routeName)} />
        ))}
      </Section>
    </Screen>
  )
}
