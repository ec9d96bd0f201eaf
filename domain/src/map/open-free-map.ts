/** The web map's streets for readers who ask for them. Styles, tiles, fonts and icons share the host. */
export const OPEN_FREE_MAP = 'https://tiles.openfreemap.org';
