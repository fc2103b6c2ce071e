import { createRoot } from 'react-dom/client'

import { CompanionPage } from './companion-page.jsx'

createRoot(document.getElementById('root')).render(<CompanionPage />)
