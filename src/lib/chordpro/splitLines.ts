export { LINE_END } from "./lines";
