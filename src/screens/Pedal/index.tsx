import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Page, PageScroll } from "@/components/ui/Page";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useKeys } from "@/hooks/useKeys";
import { usePedalMapping } from "@/hooks/usePedal";
import { ANY_KEY, PEDAL_KEYS } from "@/lib/stage/pedalKeys";
import {
  assignKey,
  DEFAULT_MAPPING,
  keysFor,
  PEDAL_ACTIONS,
  unassign,
  type PedalAction,
  type PedalMapping,
} from "@/lib/stage/pedalMapping";
import type { RouteProps } from "@/screens/Root/routes";
import { lightHaptic } from "@/services/haptics";
import { changeSettings, useSettings } from "@/stores/settings";
import { keyLabel } from "./keyLabel";
import { TestArea, type Press } from "./TestArea";

const EVERY_KEY = [...PEDAL_KEYS, ANY_KEY];

export function PedalScreen({ navigation }: RouteProps<"Pedal">): ReactElement {
  const { t } = useTranslation();
  const mapping = usePedalMapping();
  const nextStartsTiming = useSettings((settings) => settings.nextStartsTiming);
  const pageButton = useSettings((settings) => settings.pageButton);
  const [press, setPress] = useState<Press | null>(null);
  const [assigning, setAssigning] = useState<PedalAction | null>(null);
  const [refused, setRefused] = useState<string | null>(null);

  function finishAssigning(changed: PedalMapping): void {
    changeSettings(changed);
    setAssigning(null);
  }

  function receive(key: string): void {
    lightHaptic();
    setPress((last) => ({ key, serial: (last?.serial ?? 0) + 1 }));
    const usable = PEDAL_KEYS.includes(key);
    setRefused(usable ? null : key);
    if (assigning && usable) finishAssigning(assignKey(mapping, assigning, key));
  }

  useKeys(EVERY_KEY, receive, useIsFocused());

  function keysText(action: PedalAction): string {
    const labels = keysFor(mapping, action).map((key) => keyLabel(t, key));
    return labels.length > 0 ? labels.join(" · ") : t("pedal.noKey");
  }

  return (
    <Page title={t("settings.pedal")} onBack={navigation.goBack}>
      <PageScroll>
        <AppText ink="faintInk">{t("pedal.pairing")}</AppText>
        <TestArea press={press} mapping={mapping} />
        <Group label={t("pedal.keys")}>
          {PEDAL_ACTIONS.map((action) => (
            <ListRow
              key={action}
              title={t(`pedal.action.${action}`)}
              detail={keysText(action)}
              trailing={<Icon name="edit" ink="faintInk" />}
              onPress={() => {
                setRefused(null);
                setAssigning(action);
              }}
            />
          ))}
        </Group>
        <Button
          icon="reset"
          label={t("pedal.reset")}
          onPress={() => changeSettings(DEFAULT_MAPPING)}
        />
        <Group label={t("pedal.onStage")}>
          <SwitchRow
            label={t("pedal.nextStarts")}
            hint={t("pedal.nextStartsHint")}
            value={nextStartsTiming}
            onChange={(on) => changeSettings({ nextStartsTiming: on })}
          />
          <SwitchRow
            label={t("pedal.pageButton")}
            hint={t("pedal.pageButtonHint")}
            value={pageButton}
            onChange={(on) => changeSettings({ pageButton: on })}
          />
        </Group>
      </PageScroll>
      {assigning && (
        <Sheet title={t(`pedal.action.${assigning}`)} onClose={() => setAssigning(null)}>
          <AppText>{t("pedal.pressNow")}</AppText>
          {refused && (
            <AppText role="alert" ink="danger">
              {[refused, t("pedal.test.unusable")].join(" · ")}
            </AppText>
          )}
          <Button
            label={assigning === "scroll" ? t("pedal.noKey") : t("pedal.useDefaults")}
            onPress={() => finishAssigning(unassign(mapping, assigning))}
          />
        </Sheet>
      )}
    </Page>
  );
}
