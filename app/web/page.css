html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #0b0c0f;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  overflow: hidden;
}

/* More specific than the class by which react-native-web sets the system font. */
:root body,
:root body * {
  font-family: 'Inter Variable', system-ui, sans-serif;
}
* {
  scrollbar-color: #6b728080 transparent;
  scrollbar-width: thin;
}
:where(:focus-visible) {
  outline: 3px solid #5b82ff;
  outline-offset: 1px;
}

/* As on the phone, an icon keeps its size beside long text. */
svg {
  flex-shrink: 0;
}

.date-time {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 0;
  border: 0;
  background: none;
  color: #14161a;
  font-size: 16px;
  font-weight: 500;
}
.print-frame {
  position: fixed;
  width: 0;
  height: 0;
  border: 0;
}
