/* Takes the place of leaflet.css, whose unused images make Metro print warnings. */
.map {
    position: absolute;
    inset: 0;
    z-index: 0;
    overflow: hidden;
    background: #eff0ec;
    cursor: grab;
    touch-action: none;
    user-select: none;
    -webkit-tap-highlight-color: transparent;
}
.map > canvas,
.map .leaflet-pane,
.map .leaflet-pane > svg,
.map-marker {
    position: absolute;
    top: 0;
    left: 0;
    pointer-events: none;
}
.map > canvas {
    width: 100%;
    height: 100%;
}
.map .leaflet-pane > svg {
    transform-origin: 0 0;
}
.map .leaflet-control-attribution {
    position: absolute;
    right: 0;
    bottom: 0;
    padding: 0 8px;
    background: rgb(255 255 255 / 80%);
    color: #333;
    font: 9px/1.5 sans-serif;
}
.map-marker [aria-label] {
    position: absolute;
    width: max-content;
    transform: translate(-50%, -50%);
}
.map-marker button {
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
    pointer-events: auto;
}
.map-marker button:active {
    opacity: 0.65;
}
