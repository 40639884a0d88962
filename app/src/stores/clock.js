import { create } from "zustand";
import { createPersisted } from "./persisted";

export const TICK = 10_000;

const useClock = create(() => ({ now: Date.now() }));

// Kept, so that coupons expire by the server's clock after a start with no network too.
const correction = createPersisted("clock", { offset: 0 });

// The server's time, as far as the phone knows it, which may differ from its own.
export const currentTime = () => Date.now() + correction.getState().offset;

export const tick = () => useClock.setState({ now: currentTime() });

export const followServerClock = (serverTime) => {
    // The Date header has whole seconds and takes time to arrive, so small gaps mean nothing.
    if (Math.abs(serverTime - currentTime()) > TICK) {
        correction.setState({ offset: serverTime - Date.now() });
        useClock.setState({ now: serverTime });
    }
};

// The current time, for rendering. `useNow(japanDate)` renders again only when the date changes.
export const useNow = (derive = (now) => now) => useClock(({ now }) => derive(now));
