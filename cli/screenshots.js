// Usage: node cli/screenshots.js [--variant NAME] [--flow NAME]
// Drives the preview through every screen and state, and writes build/screenshots/VARIANT/STATE.png.

import { rm } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import { getMaxFontScale, textVariants } from '#src/styles/typography.js'
import { createTestApp } from '#test/e2e/support/test-app.js'
import { buildPreview } from '#test/e2e/support/preview-server.js'
import { createUser } from '#test/e2e/support/user.js'
import * as audioFlows from './screenshots/audio-flows.js'
import * as driveFlows from './screenshots/drive-flows.js'
import * as libraryFlows from './screenshots/library-flows.js'
import { createSampleDevice } from './screenshots/sample-library.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const ANIMATION_WAIT_MS = 700

const LARGE_SCREEN = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } }
const VARIANTS = {
  light: LARGE_SCREEN,
  dark: { ...LARGE_SCREEN, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 }, hasLongNames: true },
  'large-text': { ...LARGE_SCREEN, hasLargeText: true }
}
const FLOWS = { ...libraryFlows, ...audioFlows, ...driveFlows }

/** A browser has no system text size, so this scales each text variant as a phone does at 200%. */
const LARGE_TEXT_CSS = Object.entries(textVariants).map(([variant, { fontFamily, fontSize, lineHeight }]) => {
  const scale = getMaxFontScale(variant)
  return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`
}).join('\n') + `\ninput { font-size: ${textVariants.body.fontSize * getMaxFontScale('body')}px !important }`

async function runFlow (variantName, flowName, sampleDevice) {
  const { hasLongNames, hasLargeText, ...appOptions } = VARIANTS[variantName]
  const app = await createTestApp({ ...appOptions, audio: 'synthetic', deviceScaleFactor: 2 })
  const { page } = app

  async function captureScreen (name) {
    if (hasLargeText) await page.addStyleTag({ content: LARGE_TEXT_CSS })
    await page.waitForTimeout(ANIMATION_WAIT_MS)
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` })
  }

  try {
    await FLOWS[flowName]({ ...app, ...createUser(app), captureScreen, importSamples: () => app.importDevice(sampleDevice) })
    // Chromium itself logs each HTTP error status, which the Drive flow causes on purpose.
    const appErrors = app.consoleErrors.filter(message => !message.startsWith('Failed to load resource'))
    if (appErrors.length > 0) throw new Error(`The page logged errors:\n${appErrors.join('\n')}`)
    console.log(`${variantName} ${flowName}: ok`)
  } catch (error) {
    console.error(`${variantName} ${flowName}: ${error.stack}`)
    await captureScreen(`FAILED-${flowName}`)
    process.exitCode = 1
  } finally {
    await app.close()
  }
}

function selectNames (entries, name) {
  if (name === undefined) return Object.keys(entries)
  if (name in entries) return [name]
  console.error(`Unknown name "${name}". Expected one of: ${Object.keys(entries).join(', ')}`)
  process.exit(2)
}

const { values } = parseArgs({ options: { variant: { type: 'string' }, flow: { type: 'string' } } })
const variantNames = selectNames(VARIANTS, values.variant)
const flowNames = selectNames(FLOWS, values.flow)

if (!values.variant && !values.flow) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
buildPreview()
await Promise.all(variantNames.map(async variantName => {
  const sampleDevice = await createSampleDevice(VARIANTS[variantName])
  for (const flowName of flowNames) await runFlow(variantName, flowName, sampleDevice)
}))
