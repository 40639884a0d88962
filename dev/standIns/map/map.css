.map {
    position: absolute;
    inset: 0;
    z-index: 0;
}
.map.leaflet-container {
    background: #eff0ec;
}
.map > canvas {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
}
.map.leaflet-container .leaflet-control-attribution {
    font-size: 9px;
}
.map-marker [aria-label] {
    position: absolute;
    width: max-content;
    padding: 0;
    border: 0;
    background: none;
    cursor: inherit;
    transform: translate(-50%, -50%);
}
.map-marker button:active {
    opacity: 0.65;
}
