import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { protectSongbook } from "@/actions/protectSongbook";
import { prepareLibrary } from "@/lib/fingering/library";
import { StageWarmUp } from "@/screens/Stage/WarmUp";
import { useSettings } from "@/stores/settings";

/** The first screen has been drawn by then, and nobody has chosen a song yet. */
const REST_MS = 150;

function Preparations(): ReactElement | null {
  const navigation = useNavigation();
  const [onFirstScreen] = useState(() => !navigation.canGoBack());
  const instrument = useSettings((settings) => settings.instrument);
  useEffect(() => protectSongbook(), []);
  useEffect(() => prepareLibrary(instrument), [instrument]);
  return onFirstScreen ? <StageWarmUp /> : null;
}

/** Does what the first screen did not wait for, and a first tap should not wait for either. */
export function AfterFirstScreen(): ReactElement | null {
  const [rested, setRested] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setRested(true), REST_MS);
    return () => clearTimeout(timer);
  }, []);
  return rested ? <Preparations /> : null;
}
