export const MOST_SURFACES = 6;
export const MOST_TRIANGLES = 200000;
export const RESOLUTIONS = {min: 16, max: 128};
