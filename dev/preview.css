html, body, #root { height: 100%; margin: 0; }
body { overflow: hidden; -webkit-tap-highlight-color: transparent; }
#root { display: flex; flex-direction: column; }

/* A phone draws no focus ring around a text field. */
input:not([type="checkbox"]), textarea { outline: none; }

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  justify-content: center;
  align-items: safe center;
  padding: 20px;
  overflow: auto;
  color-scheme: light dark;
  background: light-dark(#e9e9eb, #1c1c1e);
  color: light-dark(#1c1c1e, #f2f2f2);
  font: 14px/1.45 system-ui, sans-serif;
}

.workbench iframe { flex: none; width: 390px; height: 844px; border: 1px solid #8886; border-radius: 12px; color-scheme: normal; }
.workbench aside { width: 300px; min-height: 844px; }
.workbench h1 { margin: 0; font-size: 18px; }
.workbench h2 { margin: 28px 0 4px; padding-bottom: 6px; border-bottom: 1px solid #8886; font-size: 14px; }
.workbench p { margin: 8px 0; opacity: 0.75; }
.workbench label { display: flex; justify-content: space-between; align-items: center; min-height: 32px; }
.workbench button { margin: 8px 8px 0 0; padding: 5px 10px; font: inherit; }
.workbench select { font: inherit; }
.workbench ul { margin: 8px 0; padding: 0; list-style: none; overflow-wrap: anywhere; }
.workbench li { margin: 6px 0; }
