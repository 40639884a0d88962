import { couponSchemas, courseSchemas } from "@soraseki/domain/schemas/restaurants.js";

// An offer is a course or a coupon: a name, some details, and terms of its own kind.
export const COURSES = {
    collection: "courses",
    nameField: "name",
    detailsField: "description",
    schema: courseSchemas.whole,
    editor: "CourseEditor",
    icon: "restaurant-outline",
};

export const COUPONS = {
    collection: "coupons",
    nameField: "title",
    detailsField: "conditions",
    schema: couponSchemas.whole,
    editor: "CouponEditor",
    icon: "ticket-outline",
};
