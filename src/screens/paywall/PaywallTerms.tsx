import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useOpenUrl } from "@/hooks/use-open-url";
import { spacing } from "@/theme";

const STORE = Platform.OS === "android" ? "googlePlay" : "appStore";

const TERMS_URLS = {
  appStore: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
  googlePlay: "https://play.google.com/about/play-terms/",
};

/** The renewal terms and the two links that both stores require beside a subscription offer. */
export function PaywallTerms(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.terms}>
      <AppText variant="micro" color="textSecondary" isCentered>
        {t(`billing.renewalTerms.${STORE}`)}
      </AppText>
      <View style={styles.links}>
        <Button
          label={t("billing.terms")}
          variant="text"
          isCompact
          onPress={() => openUrl(TERMS_URLS[STORE])}
        />
        <Button
          label={t("privacy.title")}
          variant="text"
          isCompact
          onPress={() => router.push("/privacy")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.sm },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
  },
});
