import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import Scissors from 'lucide-react-native/icons/scissors'
import Settings from 'lucide-react-native/icons/settings'
import Video from 'lucide-react-native/icons/video'

import { SettingsPage } from '#views/pages/settings-page.jsx'
import { ShootPage } from '#views/pages/shoot-page.jsx'
import { TakesPage } from '#views/pages/takes-page.jsx'

import { TabBar } from './tab-bar.jsx'

const Tab = createBottomTabNavigator()

const TAB_ICONS = { Shoot: Video, Takes: Scissors, Settings }

export function HomeTabs () {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name='Shoot' component={ShootPage} />
      <Tab.Screen name='Takes' component={TakesPage} options={{ title: 'Editor' }} />
      <Tab.Screen name='Settings' component={SettingsPage} />
    </Tab.Navigator>
  )
}
