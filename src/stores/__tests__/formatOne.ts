import { fixtureOf } from "./fixtures";

export const FORMAT_ONE = fixtureOf(1).files;
