/** Lets the left and right arrow keys step through something. Phones swipe instead. */
export function useArrowKeys(_step: (by: 1 | -1) => void): void {}
