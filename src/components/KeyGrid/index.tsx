export { KeyGrid } from "@/components/KeyPicker/KeyGrid";
