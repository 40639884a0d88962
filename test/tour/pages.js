// A list repeats itself, so its first screenfuls and its end are enough.
const MOST_PAGES = 4;

// Scrolls the open dialog, or else the screen, and says whether there is more below.
const scrollTo = (screenfuls) => {
    const scope = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
    const boxes = [...scope.querySelectorAll("div")].filter(
        (box) =>
            getComputedStyle(box).overflowY === "auto" &&
            box.checkVisibility({ visibilityProperty: true }),
    );
    // React Native's scroll views replace scrollTo with their own.
    for (const box of boxes)
        box.scrollTop = Math.min(screenfuls * box.clientHeight, box.scrollHeight);
    // What is left may be only the padding.
    return boxes.some((box) => box.scrollHeight - box.clientHeight - box.scrollTop > 24);
};

// Brings each screenful of the scene into view in turn, and yields its number.
export async function* pagesOf({ page, settle }) {
    for (let number = 1, hasMore = true; hasMore && number <= MOST_PAGES; number += 1) {
        hasMore = await page.evaluate(scrollTo, number === MOST_PAGES ? Infinity : number - 1);
        await settle();
        yield number;
    }
}
