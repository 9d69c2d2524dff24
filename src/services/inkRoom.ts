/**
 * Spaces that follow each text of a chart, and that its margin takes back. React Native measures a
 * text by its advances, but from Android 15 on the view wraps by its ink, which may overhang.
 */
export const INK_ROOM: string = "  ";
