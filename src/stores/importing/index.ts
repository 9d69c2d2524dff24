/* oxlint-disable */
// Its callers are moving to these modules.
export * from "@/actions/importing";
export * from "@/stores/importStatus";
