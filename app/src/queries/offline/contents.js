// What a page lacks when the size limit left its details or its reports out.
const BARE_PAGE = { hours: [], closedDates: [], photos: [], courses: [], reports: [] };

const latestFirst = (one, other) =>
    Date.parse(other.start) - Date.parse(one.start) || other.id - one.id;

// Puts the stored records back into the shapes that the API gives.
export const contentsOf = ({ bookmarks, records }) => {
    const [bookings, restaurants, details, reports] = [
        "booking",
        "restaurant",
        "details",
        "reports",
    ].map(
        (wanted) =>
            new Map(
                Object.values(records)
                    .filter(({ kind }) => kind === wanted)
                    .map(({ data }) => [data.id, data]),
            ),
    );
    const hasRestaurant = ({ restaurantId }) => restaurants.has(restaurantId);

    return {
        savedIds: bookmarks.map(({ restaurantId }) => restaurantId),
        saved: bookmarks
            .filter(hasRestaurant)
            .map((bookmark) => ({ ...restaurants.get(bookmark.restaurantId), ...bookmark })),
        bookings: [...bookings.values()]
            .filter(hasRestaurant)
            .map((booking) => {
                const { coupons, ...restaurant } = restaurants.get(booking.restaurantId);
                return { ...booking, restaurant };
            })
            .sort(latestFirst),
        page: (id) =>
            restaurants.get(id)?.status === "live" || (restaurants.has(id) && details.has(id))
                ? { ...BARE_PAGE, ...restaurants.get(id), ...details.get(id), ...reports.get(id) }
                : undefined,
    };
};
