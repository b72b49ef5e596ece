import { AppRegistry } from 'react-native'
import { createApp } from '#src/app.jsx'
import { nativeModules } from '#src/platform/native-modules.js'
import { config } from './config.js'

// Created at load, because Android can deliver a notification action without mounting any component.
const App = createApp({ nativeModules, config })

AppRegistry.registerComponent('Cuemark', () => App)
