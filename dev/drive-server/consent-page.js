import { ACCOUNTS } from './accounts.js'

const STYLES = `
  :root { color-scheme: light dark; --muted: light-dark(#55595f, #aeb3ba); --border: light-dark(#d5d8dd, #41464d); --accent: light-dark(#1a56c4, #9dbdf9) }
  * { box-sizing: border-box }
  body { max-width: 440px; margin: 0 auto; padding: 32px 28px; font: 15px/1.5 system-ui, sans-serif }
  h1 { margin: 4px 0 8px; font-size: 24px; font-weight: 600; line-height: 1.25 }
  p { margin: 0 0 24px; color: var(--muted) }
  header { color: var(--muted); font-size: 13px }
  fieldset { margin: 0 0 20px; padding: 0; border: 0 }
  legend { margin-bottom: 8px; padding: 0; font-weight: 600 }
  label { display: flex; gap: 14px; align-items: center; margin-bottom: 8px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 8px; cursor: pointer }
  label:has(:checked) { border-color: var(--accent) }
  input { width: 18px; height: 18px; margin: 0; accent-color: var(--accent) }
  small { display: block; color: var(--muted); font-size: 13px }
  footer { display: flex; flex-direction: row-reverse; gap: 12px }
  button { flex: 1; min-height: 44px; border: 1px solid var(--border); border-radius: 8px; background: none; color: var(--accent); font: inherit; font-weight: 600; cursor: pointer }
  button[value=allow] { border-color: var(--accent); background: var(--accent); color: Canvas }
  button:active { opacity: 0.7 }
`

function escapeHtml (text) {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`)
}

function renderPage (title, content) {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLES}</style>
<header>Local Drive server</header>
<h1>${title}</h1>
${content}
</html>`
}

function renderAccount ({ email, displayName }, index) {
  return `<label>
    <input type="radio" name="email" value="${email}" ${index === 0 ? 'checked' : ''}>
    <span>${displayName}<small>${email}</small></span>
  </label>`
}

export function renderConsentPage () {
  return renderPage('Connect Cuemark to Drive', `
<p>This page stands in for Google sign-in. Uploads stay on this computer until the server stops.</p>
<form method="post">
  <fieldset>
    <legend>Choose an account</legend>
    ${ACCOUNTS.map(renderAccount).join('')}
  </fieldset>
  <p>Cuemark will be able to read and change the files that it creates, and no others.</p>
  <footer>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Cancel</button>
  </footer>
</form>`)
}

export function renderErrorPage (message) {
  return renderPage('Sign-in failed', `<p>${escapeHtml(message)}</p>`)
}

/** The last page of a popup: it posts `{ redirectUrl }` to the window that opened it. */
export function renderRedirectPage ({ redirectUrl, openerOrigin }) {
  return renderPage('Returning to Cuemark', `
<p>You can close this window.</p>
<script data-url="${escapeHtml(redirectUrl)}" data-origin="${escapeHtml(openerOrigin)}">
  const { url, origin } = document.currentScript.dataset
  window.opener.postMessage({ redirectUrl: url }, origin)
</script>`)
}
