import { Alert } from "react-native";

import type { ShowDialog } from "@/lib/services/dialogs";

export const showDialog: ShowDialog = ({ title, message, buttons }) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      buttons.map(({ label, value, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      })),
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
