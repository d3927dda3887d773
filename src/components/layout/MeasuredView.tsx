import { useEffect } from "react";
import { View, type ViewProps } from "react-native";

interface MeasuredViewProps extends Omit<ViewProps, "onLayout"> {
  /** A state setter. It gets 0 when the view unmounts. */
  setHeight: (height: number) => void;
}

export function MeasuredView({ setHeight, ...props }: MeasuredViewProps) {
  useEffect(() => () => setHeight(0), [setHeight]);
  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
