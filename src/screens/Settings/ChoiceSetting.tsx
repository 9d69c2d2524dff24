import type { ReactElement } from "react";
import { Choices, type Choice } from "@/components/ui/Choices";
import { Segments } from "@/components/ui/Segments";
import type { Settings } from "@/lib/model/settings";
import { changeSettings, useSettings } from "@/stores/settings";
import { Setting } from "./Setting";

interface ChoiceSettingProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  /** The hint of the option in force is shown. */
  options: (Choice<Settings[Name]> & { hint?: string })[];
  /** For two or three short words. */
  segmented?: boolean;
}

export function ChoiceSetting<Name extends keyof Settings>({
  name,
  label,
  options,
  segmented,
}: ChoiceSettingProps<Name>): ReactElement {
  const value = useSettings((settings) => settings[name]);
  const Control = segmented ? Segments : Choices;
  return (
    <Setting label={label} hint={options.find((option) => option.value === value)?.hint}>
      <Control
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => changeSettings({ [name]: chosen })}
      />
    </Setting>
  );
}
