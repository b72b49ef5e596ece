// The preview's counterpart of index.js: it passes stand-ins to createApp. A reload is a process kill.

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'
import { createRoot } from 'react-dom/client'
import { createApp } from '#src/app.jsx'
import { createBrowserDevice } from './browser-device.js'
import { createControls } from './controls.js'

const FONT_URLS = import.meta.glob('../src/assets/fonts/*.otf', { query: '?url', import: 'default', eager: true })

async function loadFont (family, url) {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load())
}

const [browserDevice, driveConfig] = await Promise.all([
  createBrowserDevice(new URLSearchParams(location.search)),
  fetch('/drive-config.json').then(response => response.json()),
  loadFont('MaterialDesignIcons', iconFontUrl),
  // Each file is named after its PostScript name, which is the fontFamily on a phone.
  ...Object.entries(FONT_URLS).map(([path, url]) => loadFont(path.match(/([^/]+)\.otf$/)[1], url))
])

const controls = createControls({ ...browserDevice, driveOrigin: driveConfig.apiOrigin })
const App = createApp({ ...browserDevice.device.launch(), config: { drive: driveConfig } })
createRoot(document.getElementById('root')).render(<App />)
window.preview = controls
window.parent.dispatchEvent(new CustomEvent('previewLaunch', { detail: controls }))
