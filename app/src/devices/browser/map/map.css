.map.leaflet-container {
  height: 100%;
  background: none;
  /* Keeps Leaflet's z-indexes from rising above the screen's own overlays. */
  isolation: isolate;
}
/* The container's own outline would be drawn under the panes. */
.map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 4px;
  z-index: 1000;
  border: 3px solid #5b82ff;
  border-radius: 24px;
  pointer-events: none;
}
.map:focus-visible {
  outline: none;
}

/* Between Leaflet's panes for shapes (400) and markers (600). */
.map .leaflet-marks-pane {
  z-index: 440;
}
.map .leaflet-dots-pane {
  z-index: 450;
}

/* The grid stays still: moving it with the map halves the frame rate where there is no GPU. */
.map.map-grid {
  background-image:
    linear-gradient(#ffffff08 1px, transparent 1px),
    linear-gradient(90deg, #ffffff08 1px, transparent 1px);
  background-size: 80px 80px;
}

.map-face {
  position: absolute;
  border-radius: 22px;
  pointer-events: none;
}
.map-face:not([role='button']) {
  cursor: grab;
}
.leaflet-marker-draggable .map-face {
  cursor: move;
}

.map-credit {
  position: absolute;
  margin: 0 72px 8px 16px;
  padding: 1px 4px;
  border-radius: 4px;
  background: #10141b;
  color: #a7aebc;
  font-size: 11px;
  pointer-events: none;
}
