/** Whether the device has a map of its own, which costs no download. */
export const HAS_BUILT_IN_MAP: boolean = true;
