import assert from "node:assert/strict";
import { test } from "node:test";
import { planCatalogue } from "@soraseki/dev/demo/catalogue.js";
import { galleryFor } from "@soraseki/dev/demo/gallery.js";
import { ensureDemoData, seedDemo } from "@soraseki/dev/demo/seed.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@soraseki/dev/logins.js";
import { BOOKING_STATUSES } from "@soraseki/domain/bookingStatus.js";
import { japanesePhone } from "@soraseki/domain/schemas/fields.js";
import { timeOf } from "@soraseki/domain/time.js";
import { startApi } from "../../support/api.js";
import { TOKYO_STATION } from "../../support/givens.js";

test("the demo", async (t) => {
    const api = startApi(t);
    const { diner } = await seedDemo(api, { size: 10 });

    await t.test("has a diner who signs in to bookings in every status", async () => {
        const body = { email: TEST_LOGINS.diner.email, password: TEST_PASSWORD };
        assert.equal((await api.ok("POST /auth/signin", { body })).user.pointsBalance, 650);
        const { items } = await api.ok("GET /bookings", { as: diner });
        assert.deepEqual(new Set(items.map(({ status }) => status)), new Set(BOOKING_STATUSES));
    });

    await t.test(
        "offers three tables by Tokyo Station at any hour, also months later",
        async () => {
            const query = { ...TOKYO_STATION, radius: 1, date: "today", party: 2, instant: true };
            for (const date of ["2027-01-11", "2027-06-01"]) {
                for (let minutes = 15; minutes < 24 * 60; minutes += 30) {
                    await api.travelTo(`${date} ${timeOf(minutes)}`);
                    const { total } = await api.ok("GET /restaurants", { query });
                    assert.ok(total >= 3, `${total} on ${date} at ${timeOf(minutes)}`);
                }
            }
        },
    );
});

test("each demo restaurant has its own name, a valid number and six pictures", () => {
    const plans = planCatalogue();
    assert.equal(new Set(plans.map(({ profile }) => profile.name)).size, 150);
    for (const plan of plans) {
        assert.equal(japanesePhone.parse(plan.profile.phone), plan.profile.phone);
        assert.ok(galleryFor(plan).length >= 6, plan.profile.nameLatin);
    }
});

test("demo data never goes into a database that holds other data", async (t) => {
    const api = startApi(t);
    api.given.user();
    await assert.rejects(ensureDemoData(api), /not the demo's/);
});
