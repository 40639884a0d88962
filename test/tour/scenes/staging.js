// Scenes share their databases, so these stage an event on the way to or from the server.
const intercepting = (path, handler, steps) => [
    ({ page, api }) => page.route(api.url + path, handler),
    ...steps,
    ({ page, api }) => page.unroute(api.url + path),
];

export const withAnswer = (path, changes, ...steps) =>
    intercepting(
        path,
        async (route) => {
            const response = await route.fetch();
            await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
        },
        steps,
    );

export const withRequest = (path, changes, ...steps) =>
    intercepting(
        path,
        (route) => route.continue({ postData: { ...route.request().postDataJSON(), ...changes } }),
        steps,
    );
