import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Mark } from "@/components/ui/Mark";
import { Text } from "@/components/ui/Text";
import { CodeForm } from "@/components/welcome/CodeForm";
import { EmailForm } from "@/components/welcome/EmailForm";
import { RADIUS } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { WELCOME } from "@/constants/wording/welcome";
import { useIsWide } from "@/hooks/use-layout";
import { themed } from "@/hooks/use-theme";
import { setDestination, useSession } from "@/stores/session";
import { NEW_REPORT_PATH } from "./navigation/links";
import { useGo } from "./navigation/routes";

function SignIn(): ReactNode {
  const { ending, destination } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  const purpose = destination === NEW_REPORT_PATH ? WELCOME.signInToReport : WELCOME.signInTitle;
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {sentTo ? WELCOME.codeTitle : purpose}
      </Text>
      {ending === "refused" && !sentTo && <Banner tone="error" text={WELCOME.sessionEnded} />}
      {sentTo ? (
        <CodeForm email={sentTo} onOtherAddress={() => setSentTo(undefined)} />
      ) : (
        <EmailForm onSent={setSentTo} />
      )}
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(false);
  const prompted = useSession(
    ({ ending, destination }) => ending === "refused" || destination !== undefined,
  );

  function browse(): void {
    setDestination(undefined);
    go.navigate("Portal", undefined, { pop: true, merge: true });
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {useIsFocused() && <StatusBar style="dark" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, wide && styles.sideBySide]}
      >
        <Column
          gap={4}
          style={[styles.brand, !wide && styles.brandAbove, { paddingTop: top + 32 }]}
        >
          <Mark size={wide ? 140 : 96} onBrand />
          <Text variant="display" color="onBrand" role="heading" centred>
            {COMMON.appName}
          </Text>
          <Text variant="strong" color="onBrand" centred>
            {WELCOME.tagline}
          </Text>
        </Column>
        <Column
          gap={14}
          style={[styles.sheet, wide && styles.card, { paddingBottom: bottom + 24 }]}
        >
          {chosen || prompted ? (
            <SignIn />
          ) : (
            <>
              <Column style={styles.steps}>
                {WELCOME.steps.map(({ icon, text }) => (
                  <Row key={icon} gap={14}>
                    <IconTile name={icon} size={44} />
                    <Text>{text}</Text>
                  </Row>
                ))}
              </Column>
              <Button label={WELCOME.continueWithAccount} onPress={() => setChosen(true)} />
            </>
          )}
          <Button look="tinted" icon="map" label={WELCOME.browse} onPress={browse} />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1, alignItems: "center" },
  sideBySide: { flexDirection: "row", justifyContent: "center", gap: 96 },
  brand: { alignItems: "center", justifyContent: "center", paddingBottom: 32, maxWidth: "100%" },
  brandAbove: { flexGrow: 1 },
  sheet: {
    width: "100%",
    maxWidth: 560,
    padding: 24,
    paddingTop: 28,
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  card: { maxWidth: 440, borderRadius: RADIUS.sheet },
  steps: { marginBottom: 10 },
}));
