.preview-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #2b332e;
  outline: none;
}

.preview-map path {
  outline: none;
}

.preview-marker > div {
  position: absolute;
  width: max-content;
  translate: -50% -50%;
}
