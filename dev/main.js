// A narrow window runs the app. A wide one shows the control panel and loads this page again in a
// phone-sized iframe, because modals and window dimensions refer to the whole window.

const PANEL_MIN_WIDTH = 820

if (window.innerWidth >= PANEL_MIN_WIDTH) import('./control-panel.jsx')
else import('./launch-app.jsx')
