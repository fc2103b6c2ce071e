// The entry point of a dev-store build for real phones: every service is real except the store.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Alert } from 'react-native'

import { createPlatformServices } from '#platform/services.js'
import { registerApp } from '#src/register-app.jsx'

import { createDeviceStore } from './device-store.js'

const billingModule = createDeviceStore({ asyncStorage: createAsyncStorage('dev-store'), Alert })

registerApp(createPlatformServices({ billingModule }))
