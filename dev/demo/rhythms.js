const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const BUT_MONDAY = [0, 2, 3, 4, 5, 6];

// Each service is [opens, last seating, closes].
const rhythm = (weekdays, stayMinutes, ...services) => ({
    hours: weekdays.flatMap((weekday) =>
        services.map(([opens, , closes]) => ({ weekday, opens, closes })),
    ),
    sittings: services.map(([firstSeating, lastSeating]) => ({
        weekdays,
        firstSeating,
        lastSeating,
        stayMinutes,
        intervalMinutes: 30,
    })),
});

export const RHYTHMS = {
    lunch: rhythm(BUT_MONDAY, 60, ["11:00", "14:00", "15:00"]),
    daytime: rhythm(EVERY_DAY, 60, ["10:00", "17:00", "18:00"]),
    twoServices: rhythm(EVERY_DAY, 90, ["11:30", "13:00", "14:30"], ["17:30", "21:00", "22:30"]),
    dinner: rhythm(BUT_MONDAY, 120, ["17:30", "21:00", "23:00"]),
    late: rhythm(EVERY_DAY, 120, ["17:00", "00:30", "02:00"]),
    allHours: rhythm(EVERY_DAY, 60, ["05:00", "04:30", "05:00"]),
};
