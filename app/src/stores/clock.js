import { create } from "zustand";

export const TICK = 10_000;

const useClock = create(() => ({ offset: 0, now: Date.now() }));

// The server's time, as far as the phone knows it, which may differ from its own.
export const currentTime = () => Date.now() + useClock.getState().offset;

export const tick = () => useClock.setState({ now: currentTime() });

export const followServerClock = (serverTime) => {
    // The Date header has whole seconds and takes time to arrive, so small gaps mean nothing.
    if (Math.abs(serverTime - currentTime()) > TICK) {
        useClock.setState({ offset: serverTime - Date.now(), now: serverTime });
    }
};

// The current time, for rendering. `useNow(japanDate)` renders again only when the date changes.
export const useNow = (derive = (now) => now) => useClock(({ now }) => derive(now));
