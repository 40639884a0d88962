// A page cannot change a screen's brightness, so this only notes what a phone would do.
const becomes = (level) => async () => {
    window.screenBrightness = level;
};

export const brightness = { raise: becomes("raised"), restore: becomes("normal") };
