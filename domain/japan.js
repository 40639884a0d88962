const box = (south, north, west, east) => ({ south, north, west, east });

// One box around the country would take in Seoul and Vladivostok.
const REGIONS = {
    hokkaido: box(41.3, 45.6, 139.3, 146),
    eastHonshu: box(32.3, 41.6, 135, 142.2),
    westHonshuShikokuKyushu: box(30, 36.5, 130, 135),
    nagasakiTsushima: box(30, 34.75, 129.1, 130),
    goto: box(31.9, 33.5, 128.3, 129.1),
    ryukyu: box(24, 30, 122.9, 131.4),
    ogasawara: box(24, 32.3, 139, 142.5),
};

export const isInJapan = ({ lat, lng }) =>
    Object.values(REGIONS).some(
        ({ south, north, west, east }) =>
            lat >= south && lat <= north && lng >= west && lng <= east,
    );

// Where a map or a search starts when nothing better is known.
export const TOKYO_STATION_POINT = { lat: 35.681236, lng: 139.767125 };
