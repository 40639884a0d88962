import { beforeEach, expect, jest, test } from "@jest/globals";
import { showNews } from "../../app/src/notifications/news";
import { alignReminders } from "../../app/src/notifications/reminders";
import { followServerClock } from "../../app/src/stores/clock";
import { clearPushLog } from "../../app/src/stores/pushLog";
import { at, isoAt } from "../support/time";

const push = { show: jest.fn(), schedule: jest.fn(), cancel: jest.fn() };

const booking = {
    id: "7",
    status: "confirmed",
    start: isoAt("2027-01-08 19:00"),
    partySize: 2,
    restaurant: { name: "Test Kitchen" },
};

const news = (kind, bookingId = booking.id) => ({
    kind,
    title: kind,
    bookingId,
    read: false,
    createdAt: isoAt("2027-01-08 16:00"),
});

const shownTitles = () => push.show.mock.calls.map(([{ title }]) => title);

const setClocks = (server, phone = server) => {
    jest.useFakeTimers({ now: at(`2027-01-08 ${phone}`) });
    followServerClock(at(`2027-01-08 ${server}`));
};

beforeEach(() => {
    jest.clearAllMocks();
    clearPushLog();
});

test("a phone that runs 20 minutes fast still reminds three hours before", async () => {
    setClocks("12:00", "12:20");
    await alignReminders(push, [booking]);
    expect(push.schedule).toHaveBeenCalledWith("7", at("2027-01-08 16:20"), expect.anything());
});

test("a booking made inside three hours gets no reminder", async () => {
    setClocks("16:01");
    await alignReminders(push, [booking]);
    expect(push.schedule).not.toHaveBeenCalled();
});

test("when the server's reminder comes first, the phone's is dropped and not set again", async () => {
    setClocks("15:59");
    await alignReminders(push, [booking]);
    await showNews(push, [news("reminder")], 1);
    await alignReminders(push, [booking]);
    expect(shownTitles()).toEqual(["reminder"]);
    expect(push.cancel).toHaveBeenCalledWith("7");
    expect(push.schedule).toHaveBeenCalledTimes(1);
});

test("a reminder is not shown after a cancellation, or once the meal has begun", async () => {
    setClocks("18:00");
    await showNews(push, [news("cancelled"), news("reminder")], 2);
    setClocks("19:01");
    await showNews(push, [news("reminder", "8")], 3);
    expect(shownTitles()).toEqual(["cancelled"]);
});

test("many notifications at once are shown as one", async () => {
    await showNews(
        push,
        ["1", "2", "3", "4", "5"].map((id) => news("confirmed", id)),
        5,
    );
    expect(shownTitles()).toEqual(["5 unread notifications"]);
});
