import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { keepTimings } from "@/actions/keepTimings";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { joinFacts } from "@/hooks/setlistWords";
import { asClock } from "@/lib/model/song";
import { reviewTimings, useTimingOffers, type TimingOffer } from "@/stores/timingOffers";

const close = (): void => reviewTimings(null);

function ReviewSheet({ offers }: { offers: TimingOffer[] }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(offers);
  return (
    <Sheet title={t("timing.offerSeveral", { number: offers.length })} onClose={close}>
      <AppText ink="faintInk">{t("timing.explain")}</AppText>
      {offers.map((offer) => (
        <SwitchRow
          key={offer.songId}
          label={offer.title}
          hint={joinFacts(
            asClock(Math.round(offer.seconds)),
            offer.replaces && t("timing.replaces"),
          )}
          value={chosen.includes(offer)}
          onChange={(on) =>
            setChosen(on ? [...chosen, offer] : chosen.filter((each) => each !== offer))
          }
        />
      ))}
      <Button
        kind="primary"
        label={t("timing.keep")}
        disabled={chosen.length === 0}
        onPress={() => {
          close();
          void keepTimings(chosen);
        }}
      />
    </Sheet>
  );
}

/** Lets the player choose which of a set's runs to keep. It outlasts the stage. */
export function TimingReview(): ReactElement | null {
  const offers = useTimingOffers(({ reviewed }) => reviewed);
  return offers && <ReviewSheet offers={offers} />;
}
