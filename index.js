// The phone entry point: builds the real services and registers the app.

import { createPlatformServices } from '#platform/services.js'
import { registerApp } from '#src/register-app.jsx'

registerApp(createPlatformServices())
