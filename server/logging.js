// A request is logged by its route's pattern alone. Its query holds where a diner stands and what
// they typed, and its headers and body hold tokens, passwords and codes.
export const loggerAt = (level) => ({
    level,
    serializers: { req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }) },
});
