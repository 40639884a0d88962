import "./push.css";

const BANNER_MILLISECONDS = 8000;

const handlers = new Set();

const fire = (event) => handlers.forEach((handler) => handler(event));

// For tests: what the app has asked for, and a way to fire its handlers.
const hook = { registered: false, shown: [], scheduled: {}, fire };
window.localPush = hook;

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

setInterval(() => {
    for (const [bookingId, { at, ...message }] of Object.entries(hook.scheduled)) {
        if (at > Date.now()) continue;
        delete hook.scheduled[bookingId];
        display(message);
    }
}, 1000);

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
