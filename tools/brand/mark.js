// A free seat with the sky for its back: a chair whose backrest is a cloud, in a 100-unit square.
const CHAIR = `
    <path d="M27 47a14 14 0 0 1-1.2-27.95a20.5 20.5 0 0 1 38.9-1.6a12 12 0 0 1 12.6 7.9a11 11 0 0 1-2.3 21.65z"/>
    <path d="M36.5 45v17M63.5 45v17M33 66l-4.5 26M67 66l4.5 26" fill="none" stroke="#fff"
        stroke-width="7.5" stroke-linecap="round"/>
    <rect x="20" y="58" width="60" height="12" rx="6"/>`;

const GRADIENT = `
    <linearGradient id="sky" x2="1" y2="1">
        <stop stop-color="#455DFC"/><stop offset="1" stop-color="#1079A2"/>
    </linearGradient>`;

/** The white mark at `scale` of a square. With `cornerRadius`, it sits on a gradient tile. */
export const markSvg = ({ size, scale, cornerRadius }) => `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
        ${GRADIENT}
        ${cornerRadius == null ? "" : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`}
        <g fill="#fff" transform="translate(50 50) scale(${scale}) translate(-50 -50)">${CHAIR}</g>
    </svg>`;
