/* The layout rules that Leaflet needs. Its own style sheet refers to images that Metro rejects. */
.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  background: #2b332e;
  cursor: grab;
  outline: none;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.preview-marker {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  pointer-events: none;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-marker-pane {
  z-index: 3;
}

.leaflet-interactive {
  cursor: pointer;
  outline: none;
  pointer-events: auto;
}

.preview-marker > div {
  position: absolute;
  width: max-content;
  translate: -50% -50%;
}
