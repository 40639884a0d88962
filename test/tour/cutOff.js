// Texts and controls that run past the side of the screen, or of a box that cuts them off.
export const cutOffSideways = () => {
    const holdsText = ({ childNodes }) =>
        [...childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const isCutOff = (element) => {
        const { left, right } = element.getBoundingClientRect();
        for (let box = element.parentElement; box; box = box.parentElement) {
            const { overflowX } = getComputedStyle(box);
            if (["auto", "scroll"].includes(overflowX)) return false;
            const edges = box.getBoundingClientRect();
            const cuts = overflowX !== "visible" || box === document.body;
            if (cuts && (left < edges.left - 1 || right > edges.right + 1)) return true;
        }
        return false;
    };
    return [...document.body.querySelectorAll(":not(.leaflet-container *)")]
        .filter((element) => holdsText(element) || element.matches("button, input, [tabindex]"))
        .filter(
            (element) => element.checkVisibility({ visibilityProperty: true }) && isCutOff(element),
        )
        .map((element) => element.ariaLabel ?? element.textContent);
};
