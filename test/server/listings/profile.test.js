import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { TOKYO_STATION } from "../../support/givens.js";
import { managerOf, PROFILE } from "./managing.js";

const SEOUL = { lat: 37.5665, lng: 126.978 };

test("a restaurant starts as a phone-only draft, with its nearest station", async (t) => {
    const api = startApi(t);
    const draft = await managerOf(api).create({ phone: "０３ー１２３４ー５６７８" });
    assert.deepEqual(
        [draft.status, draft.onlineBooking, draft.instantBooking, draft.phone],
        ["draft", false, false, "+81312345678"],
    );
    assert.equal(draft.nearestStation.name, "新宿");
    assert.equal((await api.call(`GET /restaurants/${draft.id}`)).status, 404);
});

test("each wrong field is refused by name, and length is in code points", async (t) => {
    const manager = managerOf(startApi(t));
    for (const [fields, cause] of [
        [{ name: "𠮷".repeat(121) }, /name: .*120/],
        [{ name: " \n" }, /name: Required/],
        [{ address: "あ".repeat(201) }, /address: .*200/],
        [{ genres: [] }, /genres: .*at least 1/],
        [{ genres: ["tapas bar"] }, /genres.0: Choose one of/],
        [{ phone: "+1 212 555 0100" }, /phone: .*Japanese/],
        [{ instantBooking: true }, /instantBooking: .*needs online/],
        [SEOUL, /outside Japan/],
    ]) {
        const { status, body } = await manager.call("POST /manager/restaurants", {
            ...PROFILE,
            ...fields,
        });
        assert.equal(status, 400);
        assert.match(body.message, cause);
    }
    assert.equal((await manager.create({ name: "𠮷".repeat(120) })).name, "𠮷".repeat(120));
});

test("a PATCH keeps what it leaves out, and a blank clears an optional name", async (t) => {
    const manager = managerOf(startApi(t));
    const before = await manager.create({
        nameKana: "とりかぜ",
        nameLatin: "Torikaze",
        onlineBooking: true,
        instantBooking: true,
        nearestStation: { name: "都庁前", lat: 35.6906, lng: 139.6927, walkMeters: "８１０ｍ" },
    });
    assert.equal(before.nearestStation.walkMinutes, 11);
    const after = await manager.ok(`PATCH /manager/restaurants/${before.id}`, {
        nameKana: " ",
        lat: before.lat,
    });
    assert.deepEqual(after, { ...before, nameKana: null });
});

test("instant needs online, and switching online off switches it off", async (t) => {
    const manager = managerOf(startApi(t));
    const { id } = await manager.create({ onlineBooking: true, instantBooking: true });
    const route = `PATCH /manager/restaurants/${id}`;
    assert.equal((await manager.ok(route, { onlineBooking: false })).instantBooking, false);
    const { status, body } = await manager.call(route, { instantBooking: true });
    assert.equal(status, 400);
    assert.match(body.fields.instantBooking, /needs online/);
});

test("moving the pin refreshes the station, unless one is sent", async (t) => {
    const manager = managerOf(startApi(t));
    const draft = await manager.create();
    const route = `PATCH /manager/restaurants/${draft.id}`;
    const stationAfter = async (changes) => (await manager.ok(route, changes)).nearestStation;

    assert.equal((await stationAfter(TOKYO_STATION)).name, "東京");
    const nearestStation = { ...draft.nearestStation, walkMeters: 400, walkMinutes: 9 };
    assert.deepEqual(await stationAfter({ lat: 35.68, nearestStation }), nearestStation);
    const ishigakiIsland = { lat: 24.34, lng: 124.16 };
    assert.equal(await stationAfter(ishigakiIsland), null);
    assert.match((await manager.call(route, { lng: 121.5 })).body.message, /outside Japan/);
});

test("no body sets the status, the trending flag or the manager", async (t) => {
    const api = startApi(t);
    const manager = managerOf(api);
    const claims = { status: "live", trending: true, managerId: managerOf(api).id, id: "77" };
    const created = await manager.create(claims);
    const changed = await manager.ok(`PATCH /manager/restaurants/${created.id}`, claims);
    assert.deepEqual(changed, created);
    assert.deepEqual(
        [created.status, created.trending, created.managerId],
        ["draft", false, manager.id],
    );
});

test("a manager lists only their own restaurants, and a retried create adds one", async (t) => {
    const api = startApi(t);
    const manager = managerOf(api);
    const other = api.given.restaurant();
    const attempt = { as: manager, body: PROFILE, headers: { "idempotency-key": "first" } };
    const first = await api.ok("POST /manager/restaurants", attempt);
    await api.ok("POST /manager/restaurants", attempt);
    const second = await manager.create();

    const page = await manager.ok("GET /manager/restaurants?limit=1");
    const rest = await manager.ok(`GET /manager/restaurants?cursor=${page.nextCursor}`);
    assert.deepEqual(
        [...page.items, ...rest.items].map(({ id }) => id),
        [first.id, second.id],
    );
    for (const method of ["GET", "PATCH", "DELETE"]) {
        assert.equal(
            (await manager.call(`${method} /manager/restaurants/${other.id}`)).status,
            403,
        );
    }
});

test("the preview is the page that diners get", async (t) => {
    const api = startApi(t);
    const restaurant = api.given.restaurant();
    api.given.coupon(restaurant);
    api.given.coupon(restaurant, { hidden: true });
    assert.deepEqual(
        await api.ok(`GET /manager/restaurants/${restaurant.id}/preview`, {
            as: restaurant.manager,
        }),
        await api.ok(`GET /restaurants/${restaurant.id}`),
    );
});

test("a draft can be deleted with all that it holds, but not a live restaurant", async (t) => {
    const api = startApi(t);
    const manager = managerOf(api);
    const draft = api.given.restaurant({ manager, status: "draft", closedDates: ["2027-01-20"] });
    api.given.course(draft);
    api.given.coupon(draft);
    api.given.slot(draft, "2027-01-09 19:00");
    await manager.ok(`DELETE /manager/restaurants/${draft.id}`);

    const live = await manager.createAndPublish();
    assert.equal((await manager.call(`GET /manager/restaurants/${draft.id}`)).status, 404);
    const { body } = await manager.call(`DELETE /manager/restaurants/${live.id}`);
    assert.equal(body.code, "alreadySubmitted");
});

test("a draft at which a voucher was accepted is kept, and its manager is told why", async (t) => {
    const api = startApi(t);
    const [manager, diner] = [managerOf(api), api.given.user()];
    const draft = await manager.create();
    api.given.points(diner, 500);
    const { code } = await api.ok("POST /vouchers/convert", { as: diner });
    await manager.ok("POST /manager/vouchers/redeem", { code, restaurantId: draft.id });

    assert.equal((await manager.view(draft)).deletable, false);
    const { body } = await manager.call(`DELETE /manager/restaurants/${draft.id}`);
    assert.equal(body.code, "voucherTaken");
});
