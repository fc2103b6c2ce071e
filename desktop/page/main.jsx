import { createRoot } from 'react-dom/client'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { CompanionPage } from './companion-page.jsx'

createRoot(document.getElementById('root')).render(<SafeAreaProvider><CompanionPage /></SafeAreaProvider>)
