import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { useSongs } from "@/stores/songs";
import { Banner } from "./Banner";

/** Stays for as long as songs are missing from the list, so that nobody finds out at the gig. */
export function ReadProblems(): ReactElement | null {
  const { t } = useTranslation();
  const failed = useSongs((state) => state.listFailed);
  const unreadable = useSongs((state) => state.unreadable);
  const messages = (["damaged", "newer"] as const).flatMap((kind): string[] => {
    const count = unreadable.filter(({ problem }) => problem === kind).length;
    return count > 0 ? [t(`songs.unreadable.${kind}`, { count })] : [];
  });
  if (failed) messages.push(t("songs.listFailed"));
  if (messages.length === 0) return null;
  return (
    <Banner role="alert">
      {messages.map((message) => (
        <AppText key={message} variant="secondary" ink="danger">
          {message}
        </AppText>
      ))}
    </Banner>
  );
}
