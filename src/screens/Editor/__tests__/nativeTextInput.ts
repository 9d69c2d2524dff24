import { useImperativeHandle, useLayoutEffect, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

const boxes = new Map();

/** The native side of the box with this label: its text, whether it was focused, and a way to type. */
export const nativeBox = (label) => boxes.get(label);

function createBox() {
  let given;
  let onChangeText;
  const box = {
    text: "",
    focused: false,
    focus: () => void (box.focused = true),
    type(text) {
      box.text = text;
      onChangeText(text);
    },
    takeProps(props, look) {
      const text = props.value ?? props.defaultValue ?? "";
      if (given !== `${look} ${text}`) box.text = text;
      given = `${look} ${text}`;
      ({ onChangeText } = props);
    },
  };
  return box;
}

/**
 * A text box that behaves as `updateStateIfNeeded` in React Native's BaseTextInputShadowNode.h. It
 * keeps what is typed until the text that React gives it, or that text's look, changes.
 */
export function NativeTextInput({ ref, ...props }) {
  const { fontScale } = useWindowDimensions();
  const { color, backgroundColor, fontSize, fontFamily } = StyleSheet.flatten(props.style);
  const [box] = useState(createBox);
  useImperativeHandle(ref, () => box);
  useLayoutEffect(() => {
    box.takeProps(props, [color, backgroundColor, fontSize * fontScale, fontFamily].join());
    boxes.set(props["aria-label"], box);
  });
  return null;
}
