import { createContext, use, useId, useLayoutEffect, useState } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";

// iOS opens or closes one Modal at a time. Asked for two at once, it leaves one unopened, or on screen and catching
// every touch. So a dialog inside another opens no Modal of its own, and is drawn as a layer of the outer one.
const SetLayersContext = createContext(null);

function OuterDialog({ visible, label, onClose, children }) {
  const [innerLayers, setInnerLayers] = useState(new Map());
  const layers = [["outer", { onClose, children }], ...innerLayers];
  const [, top] = layers.at(-1);
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={top.onClose}
      aria-label={label}
    >
      <SetLayersContext value={setInnerLayers}>
        {layers.map(([id, layer]) => (
          <View key={id} style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={layer !== top}>
            {layer.children}
          </View>
        ))}
      </SetLayersContext>
    </Modal>
  );
}

function InnerDialog({ onClose, children }) {
  const id = useId();
  const setLayers = use(SetLayersContext);

  useLayoutEffect(() => {
    // The keyboard of a field below would cover this dialog.
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([key]) => key !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onClose, children }));
  }, [id, setLayers, onClose, children]);

  return null;
}

/** Covers the screen with `children`. It may stand inside another Dialog. Android's Back calls `onClose`. */
export function Dialog(props) {
  if (use(SetLayersContext) === null) return <OuterDialog {...props} />;
  return props.visible ? <InnerDialog {...props} /> : null;
}

/** Goes around dialogs that replace one another, for as long as one of them is open. */
export function DialogSeries({ onClose, children }) {
  return (
    <OuterDialog visible onClose={onClose}>
      {children}
    </OuterDialog>
  );
}
