import { createRoot } from 'react-dom/client'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { SchemeContext, useSystemScheme } from '#views/styles/theme.js'

import { CompanionPage } from './companion-page.jsx'

function CompanionApp () {
  return <SchemeContext value={useSystemScheme()}><SafeAreaProvider><CompanionPage /></SafeAreaProvider></SchemeContext>
}

createRoot(document.getElementById('root')).render(<CompanionApp />)
