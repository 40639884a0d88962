// A clock that stands still until it is moved.
export const createManualClock = (instant) => {
    let now = new Date(instant).getTime();
    return {
        now: () => now,
        set: (next) => {
            now = new Date(next).getTime();
        },
    };
};
