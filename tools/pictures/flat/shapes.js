import { times } from "../random.js";

export const rect = (x, y, w, h, fill, radius = 0) =>
    `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x, y, w, h, fill) =>
    `<ellipse cx="${x}" cy="${y}" rx="${w}" ry="${h}" fill="${fill}"/>`;

export const outline = (data, fill) => `<path d="${data}" fill="${fill}"/>`;

export const lettering = (
    x,
    y,
    size,
    fill,
    words,
) => `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="middle"
        font-family="Noto Serif CJK JP" font-weight="bold">${words}</text>`;

export const put = (x, y, art, scale = 1) =>
    `<g transform="translate(${x} ${y}) scale(${scale})">${art}</g>`;

export const repeat = (count, x, y, gap, make) =>
    times(count, (i) => put(x + i * gap, y, make(i))).join("");

/** Stacks layers, back to front, under a vignette. */
export const scene = (...layers) => `
    <radialGradient id="glow"><stop stop-color="#ffd68a99"/><stop offset="1" stop-color="#ffb85000"/></radialGradient>
    <radialGradient id="vignette" r="0.75"><stop offset="0.5" stop-color="#1a0c0400"/><stop offset="1" stop-color="#1a0c0477"/></radialGradient>
    <linearGradient id="shade" x2="0" y2="1"><stop stop-color="#1a0c0470"/><stop offset="1" stop-color="#1a0c0400"/></linearGradient>
    ${layers.join("")}${rect(0, 0, 1200, 800, "url(#vignette)")}`;
