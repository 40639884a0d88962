const GLOWS = [
    { x: 80, y: 420, radius: 700, colour: "#6F7BB9" },
    { x: 900, y: 760, radius: 800, colour: "#8CCFE2" },
    { x: 820, y: 1750, radius: 850, colour: "#6F7BB9" },
    { x: 0, y: 1380, radius: 750, colour: "#8CCFE2" },
    { x: 860, y: 60, radius: 700, colour: "#6F7BB9" },
    // The darkest blue lies where the white logo and name go.
    { x: 330, y: 130, radius: 1050, colour: "#5264AA" },
    { x: 450, y: 380, radius: 750, colour: "#5264AA" },
];

const FADE = Array.from({ length: 17 }, (_, step) => step / 16);

const glow = ({ x, y, radius, colour }, index) => {
    const stops = FADE.map(
        (offset) =>
            `<stop offset="${offset}" stop-color="${colour}"
                stop-opacity="${(1 + Math.cos(offset * Math.PI)) / 2}"/>`,
    );
    return `<radialGradient id="glow${index}">${stops.join("")}</radialGradient>
        <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow${index})"/>`;
};

// The faint grain keeps the gradients from banding once they are compressed.
export const meshSvg = () => `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1800">
        <rect width="900" height="1800" fill="#79AEDE"/>
        ${GLOWS.map(glow).join("")}
        <filter id="grain" color-interpolation-filters="sRGB">
            <feTurbulence type="fractalNoise" baseFrequency="0.45"/>
        </filter>
        <rect width="900" height="1800" filter="url(#grain)" opacity="0.1" style="mix-blend-mode:overlay"/>
    </svg>`;
