import { readFormatOneSong } from "@/lib/model/migrations";
import { songSchema } from "@/lib/model/song";
import { upgradeSongFields } from "@/lib/transfer/upgradeFormatOne";
import { openCollection } from "./documents";

export const songDocuments = openCollection(
  "songs",
  songSchema,
  (data) => upgradeSongFields(readFormatOneSong(data)).song,
);
