const BY_STATUS = { draft: [], pending: ["reject", "approve"], live: ["hide"], hidden: ["unhide"] };

// Why it cannot go live, as a key of `admin.obstacles`.
const obstacleOf = ({ manager, hiddenWithManager }) => {
    if (!manager) return "managerGone";
    if (manager.suspendedAt) return hiddenWithManager ? "hiddenWithManager" : "managerSuspended";
    return manager.roleStatus === "pending" ? "managerPending" : null;
};

// What an admin can decide about a restaurant, and what stands in the way of the rest.
export const standingOf = (restaurant) => {
    const obstacle = obstacleOf(restaurant);
    const isBarred = (decision) => obstacle && ["approve", "unhide"].includes(decision);
    return { obstacle, decisions: BY_STATUS[restaurant.status].filter((one) => !isBarred(one)) };
};
