import "./push.css";

const BANNER_MILLISECONDS = 8000;

const handlers = new Set();

const fire = (event) => handlers.forEach((handler) => handler(event));

const tray = document.body.appendChild(document.createElement("div"));
tray.className = "push-tray";

const display = (message) => {
    const { title, body, data } = message;
    const banner = tray.appendChild(document.createElement("button"));
    banner.appendChild(document.createElement("strong")).append(title);
    banner.append(body);
    banner.onclick = () => {
        banner.remove();
        fire({ data, tapped: true });
    };
    setTimeout(() => banner.remove(), BANNER_MILLISECONDS);
    hook.shown.push(message);
    fire({ data, tapped: false });
};

// The test hook. A reminder rings only when `ring(bookingId)` says so.
const hook = {
    registered: false,
    shown: [],
    scheduled: {},
    fire,
    ring: (bookingId) => {
        display(hook.scheduled[bookingId]);
        delete hook.scheduled[bookingId];
    },
};
window.localPush = hook;

export const push = {
    register: async () => {
        hook.registered = true;
        return true;
    },
    onMessage: (handler) => {
        handlers.add(handler);
        return () => handlers.delete(handler);
    },
    show: async (message) => display(message),
    schedule: async (bookingId, at, message) => {
        hook.scheduled[bookingId] = { at, ...message };
    },
    cancel: async (bookingId) => {
        delete hook.scheduled[bookingId];
    },
    clear: async () => {
        hook.scheduled = {};
        tray.replaceChildren();
    },
};
