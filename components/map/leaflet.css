.pin-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  font-family: Inter, sans-serif;
  outline-offset: -3px;
}

/* Tile servers draw for daylight, which would glare backstage. */
[data-dark='true'] > .pin-map .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.5) brightness(1.1);
}

.pin-map .leaflet-control-attribution {
  background: #fff;
}

[data-dark='true'] > .pin-map .leaflet-control-attribution {
  filter: invert(0.9) hue-rotate(180deg);
}
