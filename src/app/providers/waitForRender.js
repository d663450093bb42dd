/** Lets the screen render and take taps between two steps of a long job. */
export function waitForRender() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
