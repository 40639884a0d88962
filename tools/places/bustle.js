// No source counts passengers, so a station's lines, the stations around it and whether it is its
// city's own station stand for how busy it is.
const PER_LINE = 10;
const MOST_NEIGHBOURS = 25;
const NEIGHBOUR_DEGREES = 0.035;
const NAMED_AFTER_CITY = 20;

// Ahead of a downtown station with two lines, behind one with three.
export const DISTRICT_BUSTLE = 3 * PER_LINE + MOST_NEIGHBOURS - 1;

export const addBustle = (stations) => {
    const positions = stations.map(({ lat, lng }) => ({ lat, lng }));
    for (const station of stations) {
        const { name, lat, lng, municipality, lineCount = 1 } = station;
        const neighbours = positions.filter(
            (other) =>
                Math.max(Math.abs(other.lat - lat), Math.abs(other.lng - lng)) < NEIGHBOUR_DEGREES,
        );
        station.bustle =
            lineCount * PER_LINE +
            Math.min(neighbours.length, MOST_NEIGHBOURS) +
            (municipality?.name.startsWith(`${name}市`) ? NAMED_AFTER_CITY : 0);
    }
};
