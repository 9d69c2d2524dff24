/** A browser wraps by the widths that it measures, so a chart's texts need no more room. */
export const INK_ROOM: string = "";
