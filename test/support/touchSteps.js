const STEPS = 8;

// Real touch input, through Chromium's own pipeline. A point is [x, y].
export const touchScreen = async (page) => {
    const cdp = await page.context().newCDPSession(page);
    const touch = (type, points = []) =>
        cdp.send("Input.dispatchTouchEvent", {
            type,
            touchPoints: points.map(([x, y], id) => ({ x, y, id })),
        });

    return {
        // Each finger is [from, to].
        drag: async (...fingers) => {
            const at = (share) =>
                fingers.map(([from, to]) =>
                    from.map((start, axis) => start + (to[axis] - start) * share),
                );
            await touch("touchStart", at(0));
            for (let step = 1; step <= STEPS; step++) await touch("touchMove", at(step / STEPS));
            await touch("touchEnd");
        },
        // Sent in one go, so that a busy machine cannot part the two taps.
        doubleTap: (point) =>
            Promise.all([1, 2].flatMap(() => [touch("touchStart", [point]), touch("touchEnd")])),
    };
};
