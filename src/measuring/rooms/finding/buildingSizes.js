// What room finding takes for granted about buildings and their scans.

export const WIDEST_DOOR_M = 1.3;
export const LOWEST_DOOR_M = 1.8;
export const HIGHEST_DOOR_M = 2.15;

/** This far behind a wall's face lies the next room, if there is one. */
export const PAST_WALL_M = 0.6;

/** The mesh rounds every corner, so a plane stops up to this far short of it. */
export const ROUNDED_EDGE_M = 0.12;

/** A face that ends within this distance of a corner was scanned into it. */
export const CORNER_REACH_M = 0.3;
