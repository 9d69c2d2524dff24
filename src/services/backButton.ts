import { BackHandler } from "react-native";

/** Takes Android's back button until the returned function is called. The newest taker wins. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** On a phone, the navigator follows the back gesture by itself. */
export function followBackGesture(_goBack: () => boolean): () => void {
  return () => {};
}
