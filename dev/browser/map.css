/* The layout rules that the preview needs from Leaflet, whose own stylesheet refers to images that
   Metro cannot bundle. */
.leaflet-container {
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-touch-drag {
  touch-action: none;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.leaflet-overlay-pane {
  z-index: 400;
}

.leaflet-marker-pane {
  z-index: 600;
}

.leaflet-marker-icon.leaflet-interactive {
  cursor: pointer;
  pointer-events: auto;
}
