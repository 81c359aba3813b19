/* Leaflet's own sheet refers to images, which Metro cannot bundle. Tiles, pins and the credit need only this. */

.pin-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  outline-offset: -3px;
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.pin-map :is(.leaflet-pane, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon) {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.pin-map .leaflet-tile-pane {
  z-index: 1;
  pointer-events: none;
}

.pin-map .leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}

.pin-map .leaflet-marker-pane {
  z-index: 2;
  cursor: pointer;
}

.pin-map .leaflet-control-attribution {
  position: absolute;
  right: 0;
  bottom: 0;
  z-index: 3;
  padding: 2px 12px 2px 6px;
  background: #fff;
  font:
    11px Inter,
    sans-serif;
}

.pin-map .leaflet-control-attribution:empty {
  display: none;
}

.pin-map .leaflet-control-attribution a {
  color: #333;
}

/* Tile servers draw for daylight, which would glare backstage. */
[data-dark='true'] > .pin-map :is(.leaflet-tile-pane, .leaflet-control-attribution) {
  filter: invert(0.9) hue-rotate(180deg) saturate(0.6);
}
