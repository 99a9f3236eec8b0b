html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#dcded6, #080d0f);
}

#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  isolation: isolate;
}

#root {
  display: flex;
  height: 100%;
  /* As on a phone, only fields and `selectable` text can be selected. */
  user-select: none;
}

/* As on a phone, a covered screen keeps its layout. A list whose rows measure zero would render all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#dev-panel {
  display: contents;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.panel-toggle {
  position: fixed;
  z-index: 2;
  top: 0;
  left: calc(50% - 22px);
  width: 44px;
  padding: 1px 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  font-size: 11px;
}

.panel {
  display: none;
  position: fixed;
  z-index: 1;
  inset: 0;
  box-sizing: border-box;
  padding: 20px;
  overflow-y: auto;
  background: Canvas;
}

.panel-toggle[aria-expanded='true'] + .panel {
  display: block;
}

.panel h2 {
  margin: 0;
  font-size: 16px;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 14px 0 0;
  padding: 8px 0 0;
  border: 0;
  border-top: 1px solid #8885;
}

.panel legend {
  padding: 0 8px 0 0;
  font-weight: 600;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
}

.panel p {
  width: 100%;
  margin: 0;
}

@media (min-width: 860px) {
  #phone,
  .panel {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
  }

  .panel {
    display: block;
    position: static;
  }

  .panel-toggle {
    display: none;
  }
}
