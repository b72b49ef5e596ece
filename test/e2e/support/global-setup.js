import { findChromiumPath } from './chromium.js'
import { buildPreview } from './preview-server.js'

/** Runs once before the end-to-end tests. A missing browser fails here, with one message. */
export default function setUpEndToEndTests () {
  findChromiumPath()
  buildPreview()
}
