import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button, IconButton } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Mark } from "@/components/ui/Mark";
import { Text } from "@/components/ui/Text";
import { SIZE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { PORTAL } from "@/constants/wording/portal";
import { usePortalLinks } from "@/hooks/use-portal-links";
import type { Portal } from "@/hooks/use-portal-state";
import { useSession } from "@/stores/session";

export function PortalHeader({ portal }: { portal: Portal }): ReactNode {
  const isVisitor = useSession(({ identity }) => !identity);
  const { openInBrowser, browserFailed, signIn } = usePortalLinks(portal);
  return (
    <>
      <Row spread wrap gap={0} style={styles.header}>
        <Row>
          {isVisitor && <Mark size={36} />}
          <Column gap={0}>
            <Text variant={isVisitor ? "heading" : "title"} role="heading">
              {isVisitor ? COMMON.appName : PORTAL.title}
            </Text>
            {isVisitor && (
              <Text variant="caption" color="muted">
                {PORTAL.visitorSubtitle}
              </Text>
            )}
          </Column>
        </Row>
        <Row gap={2} style={styles.actions}>
          <IconButton icon="open-in-new" label={PORTAL.openInBrowser} onPress={openInBrowser} />
          {isVisitor && <Button look="plain" label={PORTAL.signIn} onPress={signIn} />}
        </Row>
      </Row>
      {browserFailed && <Banner tone="error" text={PORTAL.noBrowser} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: "center",
    minHeight: 64,
    paddingVertical: 8,
    paddingLeft: SIZE.pagePadding,
    paddingRight: 12,
  },
  actions: { marginLeft: "auto" },
});
