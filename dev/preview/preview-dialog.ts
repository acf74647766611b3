import type { ShowDialog } from "@/lib/services/dialogs";
import { darkColors, fonts, lightColors } from "@/theme";
import { Appearance } from "react-native";

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  textContent = "",
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = textContent;
  return element;
}

/** Replaces the system alert, which does nothing in a browser. */
export const showPreviewDialog: ShowDialog = ({ title, message, buttons }) =>
  new Promise((resolve) => {
    const colors = Appearance.getColorScheme() === "dark" ? darkColors : lightColors;
    const dialog = createElement(
      "dialog",
      `width:280px;padding:20px 0 0;border:0;border-radius:16px;text-align:center;outline:0;
       background:${colors.surface};color:${colors.textPrimary};box-shadow:0 0 0 100vmax #0006`,
    );
    dialog.role = "alertdialog";
    dialog.ariaLabel = title;
    dialog.append(
      createElement("div", `padding:0 20px;font:17px/22px ${fonts.semibold}`, title),
      createElement("div", `padding:6px 20px 18px;font:13px/18px ${fonts.regular}`, message),
    );
    for (const { label, value, style } of buttons) {
      const button = createElement(
        "button",
        `display:block;width:100%;min-height:46px;border:0;border-top:1px solid ${colors.border};
         background:none;outline-offset:-4px;font:16px ${fonts.medium};
         color:${style === "destructive" ? colors.error : colors.primary}`,
        label,
      );
      button.onclick = () => {
        resolve(value);
        dialog.close();
      };
      dialog.append(button);
    }
    dialog.onclose = () => {
      dialog.remove();
      resolve(null);
    };
    document.body.append(dialog);
    dialog.showModal();
  });
